import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AreaSheet } from '@/components/map/AreaSheet';
import { MapCanvas } from '@/components/map/MapCanvas';
import { MapSummary } from '@/components/map/MapSummary';
import { MAP_TOOLBAR_HEIGHT, MapToolbar } from '@/components/map/MapToolbar';
import { NearbySheet } from '@/components/map/NearbySheet';
import { PIN_CARD_HEIGHT, PinCard } from '@/components/map/PinCard';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { useMapListings } from '@/hooks/map/useMapListings';
import { useMapMarkers } from '@/hooks/map/useMapMarkers';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useMapTarget } from '@/hooks/map/useMapTarget';
import { useNearby } from '@/hooks/map/useNearby';
import type { MapRegion } from '@/types/geo';

const LIST_HEIGHT_RATIO = 0.42;

export default function MapScreen() {
  const { t } = useTranslation();
  const topInset = useSafeAreaInsets().top + MAP_TOOLBAR_HEIGHT;
  const listHeight = Math.round(useWindowDimensions().height * LIST_HEIGHT_RATIO);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const { target, setTarget, showAllMatches } = useMapTarget();
  const listingsQuery = useMapListings(region);
  const nearby = useNearby(setTarget);
  const selection = useMapSelection(listingsQuery.data, region, setTarget);
  const { pin, area, clearSelection } = selection;
  const markers = useMapMarkers(listingsQuery.data, pin, nearby.position);

  const listInset = area || nearby.isOpen ? listHeight : 0;
  const bottomInset = pin ? PIN_CARD_HEIGHT : listInset;

  function toggleNearby(): void {
    clearSelection();
    nearby.setIsOpen(!nearby.isOpen);
  }

  return (
    <View className="flex-1 overflow-hidden">
      <FocusedStatusBar />
      <MapCanvas
        target={target}
        markers={markers}
        insets={{ top: topInset, bottom: bottomInset }}
        failureAction={{ label: t('map.showList'), onPress: () => router.navigate('/results') }}
        onRegionChange={setRegion}
        onMarkerPress={selection.selectMarker}
        onPress={clearSelection}
      >
        {region && bottomInset === 0 && (
          <MapSummary
            query={listingsQuery}
            onShowList={(listingCount) =>
              selection.selectArea({ bbox: region.bbox, listingCount, isSinglePoint: false })
            }
            onShowAllMatches={showAllMatches}
          />
        )}
      </MapCanvas>
      <MapToolbar isNearbyOpen={nearby.isOpen} onToggleNearby={toggleNearby} />
      {pin && <PinCard listingId={pin.id} onClose={clearSelection} />}
      {area && <AreaSheet area={area} collapsedHeight={listHeight} onClose={clearSelection} />}
      {nearby.isOpen && !pin && !area && (
        <NearbySheet nearby={nearby} collapsedHeight={listHeight} />
      )}
    </View>
  );
}
