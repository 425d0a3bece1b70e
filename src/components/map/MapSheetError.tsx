import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/errorMessages';
import { requireOnline } from '@/lib/guards';

import { MapSheetNotice } from './MapSheetNotice';

/** Explains a query that failed or, without an `error`, is waiting for a connection. */
export function MapSheetError({ query }: { query: { error: unknown; refetch: () => unknown } }) {
  const { t } = useTranslation();

  return (
    <MapSheetNotice
      icon={query.error ? CloudOff : WifiOff}
      title={t(query.error ? 'common.loadFailed' : 'common.offline')}
      hint={query.error ? getErrorMessage(query.error) : t('common.offlineHint')}
      action={{ label: t('common.retry'), onPress: () => requireOnline(() => query.refetch()) }}
    />
  );
}
