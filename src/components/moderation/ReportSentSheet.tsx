import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet, type SheetVisibility } from '@/components/ui/Sheet';

export function ReportSentSheet({ children, ...visibility }: PropsWithChildren<SheetVisibility>) {
  const { t } = useTranslation();

  return (
    <Sheet title={t('moderation.report.sent.title')} {...visibility}>
      <EmptyState
        icon={ShieldCheck}
        title={t('moderation.report.sent.thanks')}
        hint={t('moderation.report.sent.hint')}
      />
      {children}
      <Button label={t('common.done')} onPress={visibility.onClose} />
    </Sheet>
  );
}
