import { useInfiniteQuery } from '@tanstack/react-query';

import { createCursorOptions, type PagedQueryResult } from '@/lib/pagination';
import { fetchListings } from '@/services/listings';
import type { Listing, ListingQuery } from '@/types/api';

export function useListingFeed(query: ListingQuery): PagedQueryResult<Listing> {
  return useInfiniteQuery({
    queryKey: ['listings', 'feed', query],
    ...createCursorOptions((cursor) => fetchListings({ ...query, cursor })),
    meta: { isPersisted: true },
  });
}
