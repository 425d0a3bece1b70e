import type { UseQueryOptions } from '@tanstack/react-query';

import { fetchListing } from '@/services/listings';
import type { Listing } from '@/types/api';

import { findCachedListing } from './listingCache';

/** One listing. A copy from any cached list shows at once, offline too, and is then refreshed. */
export function createListingQueryOptions(listingId: string): UseQueryOptions<Listing> {
  return {
    queryKey: ['listings', 'detail', listingId],
    queryFn: () => fetchListing(listingId),
    initialData: () => findCachedListing(listingId),
    initialDataUpdatedAt: 0,
  };
}
