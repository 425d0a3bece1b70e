import type { UseQueryOptions } from '@tanstack/react-query';

import { hasErrorStatus } from '@/lib/apiError';
import { queryClient } from '@/lib/queryClient';
import { fetchListing } from '@/services/listings';
import type { Listing } from '@/types/api';

import { findCachedListing } from './listingCache';

/** A 404 also refreshes the lists and the map, which may still show the listing. */
async function loadListing(listingId: string): Promise<Listing> {
  try {
    return await fetchListing(listingId);
  } catch (error) {
    if (hasErrorStatus(error, 404)) {
      void queryClient.invalidateQueries({
        queryKey: ['listings'],
        predicate: ({ queryKey }) => queryKey[1] !== 'detail',
      });
    }
    throw error;
  }
}

/** One listing. A copy from any cached list shows at once, offline too, and is then refreshed. */
export function createListingQueryOptions(listingId: string): UseQueryOptions<Listing> {
  return {
    queryKey: ['listings', 'detail', listingId],
    queryFn: () => loadListing(listingId),
    initialData: () => findCachedListing(listingId),
    initialDataUpdatedAt: 0,
  };
}
