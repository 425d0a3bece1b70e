import * as Linking from 'expo-linking';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radar from 'lucide-react-native/icons/radar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CitySheet } from '@/components/search/CitySheet';
import { IconButton } from '@/components/ui/IconButton';
import type { Nearby } from '@/hooks/map/useNearby';
import { useFormatters } from '@/hooks/useFormatters';
import { countActiveFilters } from '@/lib/search/listingFilter';
import { clearFilter, useFilterStore } from '@/store/useFilterStore';

import { MapListingList } from './MapListingList';
import { MapSheet } from './MapSheet';
import { MapSheetHeader } from './MapSheetHeader';
import { MapSheetNotice } from './MapSheetNotice';

interface NearbySheetProps {
  nearby: Nearby;
  collapsedHeight: number;
}

export function NearbySheet({ nearby, collapsedHeight }: NearbySheetProps) {
  const { t } = useTranslation();
  const { getLocalizedName } = useFormatters();
  const hasFilter = useFilterStore(countActiveFilters) > 0;
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);
  const { city, positionResult, listingsQuery } = nearby;
  const radiusKm = listingsQuery.data?.pages[0]?.radiusKm;
  const failure = positionResult?.status === 'located' ? undefined : positionResult?.status;

  const closeNearby = () => nearby.setIsOpen(false);
  const cityAction = { label: t('search.chooseCity'), onPress: () => setIsCitySheetOpen(true) };
  const settingsAction = { label: t('map.openSettings'), onPress: () => Linking.openSettings() };
  const retryAction = { label: t('common.retry'), onPress: nearby.retryPosition };
  const clearAction = { label: t('search.clearFilters'), onPress: clearFilter };

  function getSubtitle(): string | undefined {
    if (!city && !positionResult) return t('map.nearby.locating');
    if (!listingsQuery.data?.pages[0]?.results.length) return undefined;
    const isApproximate = positionResult?.status === 'located' && positionResult.isApproximate;
    return t(isApproximate ? 'map.nearby.approximateRadius' : 'map.nearby.radius', { radiusKm });
  }

  return (
    <>
      <MapSheet collapsedHeight={collapsedHeight} onClose={closeNearby}>
        <MapSheetHeader
          title={
            city
              ? t('map.nearby.cityTitle', { city: getLocalizedName(city) })
              : t('map.nearby.title')
          }
          subtitle={getSubtitle()}
          onClose={closeNearby}
        >
          {city && (
            <IconButton
              icon={MapPin}
              variant="tint"
              label={t('map.nearby.changeCity')}
              onPress={cityAction.onPress}
            />
          )}
        </MapSheetHeader>
        {failure ? (
          <MapSheetNotice
            icon={LocateOff}
            title={t(`map.location.${failure}.title`)}
            hint={t(`map.location.${failure}.hint`)}
            action={cityAction}
            secondaryAction={failure === 'blocked' ? settingsAction : retryAction}
          />
        ) : (
          <MapListingList
            query={listingsQuery}
            emptyState={
              <MapSheetNotice
                icon={Radar}
                title={t('map.nearby.empty.title', { radiusKm })}
                hint={t('map.nearby.empty.hint')}
                action={cityAction}
                secondaryAction={hasFilter ? clearAction : undefined}
              />
            }
          />
        )}
      </MapSheet>
      <CitySheet
        isOpen={isCitySheetOpen}
        selectedCityId={city?.id}
        onSelect={nearby.selectCity}
        onClose={() => setIsCitySheetOpen(false)}
      />
    </>
  );
}
