import { useTranslation } from 'react-i18next';

import { useBlockedNavigation } from '@/hooks/useBlockedNavigation';

import { ConfirmSheet } from './ConfirmSheet';

/** While `hasChanges`, asks before a button or gesture leaves the screen. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const { isBlocked, resumeNavigation, cancelNavigation } = useBlockedNavigation(hasChanges);

  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isOpen={isBlocked}
      onClose={cancelNavigation}
      onConfirm={resumeNavigation}
    />
  );
}
