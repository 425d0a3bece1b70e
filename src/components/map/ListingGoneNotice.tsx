import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { MapSheetNotice } from './MapSheetNotice';

/** For a marker whose listings were paused or removed after the map loaded. */
export function ListingGoneNotice({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();

  return (
    <MapSheetNotice
      icon={MapPinOff}
      title={t('listing.noLongerAvailable')}
      hint={t('map.listingGoneHint')}
      action={{ label: t('map.backToMap'), onPress: onClose }}
    />
  );
}
