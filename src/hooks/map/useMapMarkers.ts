import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapMarker } from '@/adapters/map/MapAdapter';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import type { MapCluster, MapListings, MapPin } from '@/types/api';
import type { Coordinates } from '@/types/geo';

/** The markers to draw, lowest first. The selected pin stays even when a cluster absorbs it. */
export function useMapMarkers(
  listings: MapListings | undefined,
  selectedPin: MapPin | undefined,
  position: Coordinates | undefined,
): MapMarker[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatCompactPrice, formatListingPrice } = useListingFormatters();

  return useMemo(() => {
    function createPinMarker(pin: MapPin): MapMarker {
      const { id, lat, lng, priceSar, rentPeriod } = pin;
      const price = formatCompactPrice(priceSar);
      // A bare rent reads as yearly.
      const label =
        rentPeriod === 'monthly' ? `${price} ${t('listing.rentPeriod.monthly')}` : price;
      const kind = pin === selectedPin ? 'selectedPin' : 'pin';
      return { id, lat, lng, kind, label, accessibilityLabel: formatListingPrice(pin) };
    }

    function createClusterMarker({ id, lat, lng, listingCount: count }: MapCluster): MapMarker {
      const accessibilityLabel = t('map.listingCount', { count });
      return { id, lat, lng, kind: 'cluster', label: formatNumber(count), accessibilityLabel };
    }

    const { pins = [], clusters = [] } = listings ?? {};
    const markers = [
      ...pins.filter((pin) => pin.id !== selectedPin?.id).map(createPinMarker),
      ...clusters.map(createClusterMarker),
    ];
    if (position) {
      const accessibilityLabel = t('map.yourPosition');
      markers.unshift({
        id: 'position',
        kind: 'position',
        label: '',
        accessibilityLabel,
        ...position,
      });
    }
    if (selectedPin) markers.push(createPinMarker(selectedPin));
    return markers;
  }, [listings, selectedPin, position, t, formatNumber, formatCompactPrice, formatListingPrice]);
}
