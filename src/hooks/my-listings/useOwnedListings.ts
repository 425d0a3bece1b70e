import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { buildOwnedListingsKey, OWNER_TOTALS_KEY } from '@/lib/listing/ownedListingCache';
import { createCursorOptions, type PagedQueryResult } from '@/lib/pagination';
import { fetchListingStats, fetchOwnedListings, fetchOwnerTotals } from '@/services/ownedListings';
import type { Listing, Schemas } from '@/types/api';

/** Views and likes change without the owner's doing, so each visit fetches them again. */
const COUNTER_OPTIONS = { staleTime: 0 };

export function useOwnedListings(status?: Listing['status']): PagedQueryResult<Listing> {
  return useInfiniteQuery({
    queryKey: buildOwnedListingsKey(status),
    ...createCursorOptions((cursor) => fetchOwnedListings({ status, cursor })),
    ...COUNTER_OPTIONS,
  });
}

export function useOwnerTotals(): UseQueryResult<Schemas['OwnerTotals']> {
  return useQuery({
    queryKey: OWNER_TOTALS_KEY,
    queryFn: fetchOwnerTotals,
    ...COUNTER_OPTIONS,
  });
}

export function useListingStats(listingId: string): UseQueryResult<Schemas['ListingStats']> {
  return useQuery({
    queryKey: ['listingStats', listingId],
    queryFn: () => fetchListingStats(listingId),
    ...COUNTER_OPTIONS,
  });
}
