import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';

import { createCursorOptions, flattenPages, type PagedQueryResult } from '@/lib/pagination';
import { queryClient } from '@/lib/queryClient';
import { fetchFavourites } from '@/services/favourites';
import type { Listing, Page } from '@/types/api';

const FAVOURITES_QUERY_KEY = ['listings', 'favourites'];

/** An unfavourited listing stays in the cache, so that a rollback restores it at its index. */
function selectFavourites(data: InfiniteData<Page<Listing>>): InfiniteData<Page<Listing>> {
  const pages = data.pages.map((page) => ({
    ...page,
    results: page.results.filter((listing) => listing.isFavourite),
  }));
  return { ...data, pages };
}

/** A refetch requests every loaded page, so a list that still holds the listing is left alone. */
export function refreshFavouritesIfMissing(listingId: string): void {
  const data = queryClient.getQueryData<InfiniteData<Page<Listing>>>(FAVOURITES_QUERY_KEY);
  const isListed = flattenPages(data).some(({ id }) => id === listingId);
  // A response that is in flight may predate the favourite.
  if (isListed && !queryClient.isFetching({ queryKey: FAVOURITES_QUERY_KEY })) return;
  void queryClient.invalidateQueries({ queryKey: FAVOURITES_QUERY_KEY });
}

export function useFavourites(): PagedQueryResult<Listing> {
  return useInfiniteQuery({
    queryKey: FAVOURITES_QUERY_KEY,
    ...createCursorOptions(fetchFavourites),
    select: selectFavourites,
    // Structural sharing pairs items by index, so a removal would deep-copy every later listing.
    structuralSharing: false,
  });
}
