import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { mergeCollidingMarkers } from '@/lib/map/markerCollision';
import { fetchMapListings } from '@/services/discovery';
import { useFilterStore } from '@/store/useFilterStore';
import type { MapListings } from '@/types/api';
import type { MapRegion } from '@/types/geo';

/** The clusters and pins of the filter in `region`. Those of its previous region stay meanwhile. */
export function useMapListings(region: MapRegion | null): UseQueryResult<MapListings> {
  const filter = useFilterStore();

  return useQuery({
    queryKey: ['listings', 'map', filter, region],
    queryFn: region
      ? async ({ signal }) =>
          mergeCollidingMarkers(await fetchMapListings(filter, region, signal), region.zoom)
      : skipToken,
    placeholderData: (previousListings, previousQuery) =>
      previousQuery?.queryKey.includes(filter) ? previousListings : undefined,
    enabled: useIsFocused(),
    // Panning never returns to exactly the same region.
    gcTime: 0,
  });
}
