import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/** Intercepts every way of leaving the screen while `hasTypedText`, and asks first. */
export function DiscardRequestSheet({ hasTypedText }: { hasTypedText: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasTypedText, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isOpen
      title={t('inspection.request.discardTitle')}
      message={t('inspection.request.discardMessage')}
      confirmLabel={t('inspection.request.discard')}
      cancelLabel={t('inspection.request.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
