import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { ListingSaver } from '@/hooks/listing-form/useSaveListing';

export function ConflictSheet({ saver }: { saver: ListingSaver }) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      isOpen={saver.hasConflict}
      title={t('listingForm.conflict.title')}
      message={t('listingForm.conflict.message')}
      confirmLabel={t('listingForm.conflict.confirm')}
      onConfirm={() => saver.submitForm({ ignoresConflict: true })}
      onClose={saver.dismissConflict}
    />
  );
}
