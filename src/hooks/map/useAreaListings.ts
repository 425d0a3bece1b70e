import { useInfiniteQuery } from '@tanstack/react-query';

import { createCursorOptions, type PagedQueryResult } from '@/lib/pagination';
import { fetchListings } from '@/services/listings';
import { useFilterStore } from '@/store/useFilterStore';
import type { Listing } from '@/types/api';
import type { BoundingBox } from '@/types/geo';

/** Unlike a feed it is not persisted, so browsing the map never evicts the offline feed. */
export function useAreaListings(bbox: BoundingBox): PagedQueryResult<Listing> {
  const params = { ...useFilterStore(), bbox: bbox.join(',') };

  return useInfiniteQuery({
    queryKey: ['listings', 'area', params],
    ...createCursorOptions((cursor) => fetchListings({ ...params, cursor })),
  });
}
