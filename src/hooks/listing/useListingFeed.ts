import { useInfiniteQuery } from '@tanstack/react-query';

import { createCursorOptions, type PagedQueryResult } from '@/lib/pagination';
import { fetchListings } from '@/services/listings';
import type { Listing, ListingQuery } from '@/types/api';

export function useListingFeed(query: ListingQuery): PagedQueryResult<Listing> {
  return useInfiniteQuery({
    queryKey: ['listings', 'feed', query],
    ...createCursorOptions((cursor) => fetchListings({ ...query, cursor })),
    // Only the latest few are stored, so the lists of other screens would evict the Feed tab's.
    meta: { isPersisted: !query.sort && !query.ownerId && !query.bbox },
  });
}
