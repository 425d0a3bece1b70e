import { type InfiniteData, noop, type Query } from '@tanstack/react-query';

import { flattenPages } from '@/lib/pagination';
import { queryClient } from '@/lib/queryClient';
import type { Listing, Page } from '@/types/api';

type ListingPages = InfiniteData<Page<Listing>>;
type ListingUpdater = (listing: Listing) => Listing;

function findListingQueries(): Query[] {
  return queryClient.getQueryCache().findAll({ queryKey: ['listings'] });
}

function isListingPages(data: unknown): data is ListingPages {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Counts and map pins share the key prefix; they have no `id`, so they never match. */
function findListing(data: unknown, listingId: string): Listing | undefined {
  const candidates = isListingPages(data) ? flattenPages(data) : [data as Listing | undefined];
  return candidates.find((candidate) => candidate?.id === listingId);
}

function replaceInPages(data: ListingPages, listing: Listing): ListingPages {
  const pages = data.pages.map((page) => ({
    ...page,
    results: page.results.map((result) => (result.id === listing.id ? listing : result)),
  }));
  return { ...data, pages };
}

function updateQuery(query: Query, listingId: string, updateListing: ListingUpdater): void {
  const { data } = query.state;
  const listing = findListing(data, listingId);
  const updated = listing && updateListing(listing);
  if (!updated || updated === listing) return;
  // Unlike setQueryData, setState leaves a stale query stale.
  query.setState({ data: isListingPages(data) ? replaceInPages(data, updated) : updated });
}

/** The most recently fetched copy of a listing in any query. */
export function findCachedListing(listingId: string): Listing | undefined {
  return findListingQueries()
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((query) => findListing(query.state.data, listingId))
    .find(Boolean);
}

/**
 * Updates every cached copy of a listing. `updateListing` must be idempotent: it runs again after
 * each fetch that is in flight, whose result predates the update.
 */
export function updateCachedListing(listingId: string, updateListing: ListingUpdater): void {
  for (const query of findListingQueries()) {
    const applyUpdate = (): void => updateQuery(query, listingId, updateListing);
    applyUpdate();
    if (query.state.fetchStatus === 'fetching') void query.promise?.then(applyUpdate, noop);
  }
}
