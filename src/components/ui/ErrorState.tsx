import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/lib/errorMessages';
import { requireOnline } from '@/lib/guards';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const action = { label: t('common.retry'), onPress: () => requireOnline(onRetry) };

  return isOnline ? (
    <EmptyState
      icon={CloudOff}
      title={t('common.loadFailed')}
      hint={getErrorMessage(error)}
      action={action}
    />
  ) : (
    <EmptyState
      icon={WifiOff}
      title={t('common.offline')}
      hint={t('common.offlineHint')}
      action={action}
    />
  );
}
