import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Text } from '@/components/ui/Text';
import { useUpdateInspection } from '@/hooks/inspection/useInspectionMutations';

export function VisitForm({ inspectionId }: { inspectionId: string }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useUpdateInspection(inspectionId);
  return (
    <>
      <Text color="muted">{t('inspection.desk.visitHint')}</Text>
      <OnlineButton
        icon={ClipboardCheck}
        label={t('inspection.desk.markInspected')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('inspection.desk.visitConfirmTitle')}
        message={t('inspection.desk.visitConfirmMessage')}
        confirmLabel={t('inspection.desk.visitConfirm')}
        confirmVariant="primary"
        isPending={isPending}
        onConfirm={() => mutate({ status: 'inspected' })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
