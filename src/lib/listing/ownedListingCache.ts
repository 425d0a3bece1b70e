import type { InfiniteData } from '@tanstack/react-query';

import { queryClient } from '@/lib/queryClient';
import type { Listing, Page } from '@/types/api';

import { updateCachedListing } from './listingCache';

export const OWNED_LISTINGS_KEY = ['listings', 'owned'];
export const OWNER_TOTALS_KEY = ['listings', 'ownerTotals'];

export function buildOwnedListingsKey(status: Listing['status'] | undefined): unknown[] {
  return [...OWNED_LISTINGS_KEY, status];
}

function removeFromOwnedList(listingId: string, status: Listing['status'] | undefined): void {
  queryClient.setQueryData<InfiniteData<Page<Listing>>>(
    buildOwnedListingsKey(status),
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          results: page.results.filter(({ id }) => id !== listingId),
        })),
      },
  );
}

/**
 * Shows the new status of `listing` everywhere. The open list is edited in place, because a
 * refetch would request each of its loaded pages again.
 */
export function applyStatusChange(listing: Listing, previousStatus: Listing['status']): void {
  void queryClient.cancelQueries({
    queryKey: OWNED_LISTINGS_KEY,
    predicate: (query) => query.state.data !== undefined,
  });
  updateCachedListing(listing.id, () => listing);
  removeFromOwnedList(listing.id, previousStatus);
  if (listing.status === 'removed') removeFromOwnedList(listing.id, undefined);

  void queryClient.invalidateQueries({ queryKey: OWNED_LISTINGS_KEY, refetchType: 'none' });
  void queryClient.invalidateQueries({
    queryKey: ['listings'],
    predicate: ({ queryKey }) => queryKey[1] !== OWNED_LISTINGS_KEY[1],
  });
}
