import type { InfiniteData } from '@tanstack/react-query';

import { queryClient } from '@/lib/queryClient';
import type { Listing, Page } from '@/types/api';

import { updateCachedListing } from './listingCache';

export const LISTED_STATUSES = ['processing', 'active', 'paused'] as const;
export const OWNED_LISTINGS_KEY = ['listings', 'owned'];
export const OWNER_TOTALS_KEY = ['listings', 'ownerTotals'];

export function buildOwnedListingsKey(status: Listing['status'] | undefined): unknown[] {
  return [...OWNED_LISTINGS_KEY, status];
}

function excludeListing(listings: Listing[], excludedListing: Listing): Listing[] {
  return listings.filter(({ id }) => id !== excludedListing.id);
}

function updateOwnedPages(
  status: Listing['status'] | undefined,
  updateResults: (results: Listing[], pageIndex: number) => Listing[],
): void {
  queryClient.setQueryData<InfiniteData<Page<Listing>>>(
    buildOwnedListingsKey(status),
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          results: updateResults(page.results, index),
        })),
      },
  );
}

/** Shows a listing that was just published without waiting for the list to be fetched again. */
export function prependOwnedListing(listing: Listing): void {
  updateOwnedPages(undefined, (results, pageIndex) =>
    pageIndex === 0 ? [listing, ...excludeListing(results, listing)] : results,
  );
}

/**
 * Shows the new version of `listing` everywhere. The open list is edited in place, because a
 * refetch would request each of its loaded pages again.
 */
export function applyListingChange(listing: Listing): void {
  void queryClient.cancelQueries({
    queryKey: OWNED_LISTINGS_KEY,
    predicate: (query) => query.state.data !== undefined,
  });
  updateCachedListing(listing.id, () => listing);
  const removeListing = (results: Listing[]): Listing[] => excludeListing(results, listing);
  for (const status of LISTED_STATUSES) {
    if (status !== listing.status) updateOwnedPages(status, removeListing);
  }
  if (listing.status === 'removed') updateOwnedPages(undefined, removeListing);

  void queryClient.invalidateQueries({ queryKey: OWNED_LISTINGS_KEY, refetchType: 'none' });
  void queryClient.invalidateQueries({
    queryKey: ['listings'],
    predicate: ({ queryKey }) => queryKey[1] !== OWNED_LISTINGS_KEY[1],
  });
}
