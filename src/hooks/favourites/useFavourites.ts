import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';

import { createCursorOptions, type PagedQueryResult } from '@/lib/pagination';
import { fetchFavourites } from '@/services/favourites';
import type { Listing, Page } from '@/types/api';

export const FAVOURITES_QUERY_KEY = ['listings', 'favourites'];

/** An unfavourited listing stays in the cache, so that a rollback restores it at its index. */
function selectFavourites(data: InfiniteData<Page<Listing>>): InfiniteData<Page<Listing>> {
  const pages = data.pages.map((page) => ({
    ...page,
    results: page.results.filter((listing) => listing.isFavourite),
  }));
  return { ...data, pages };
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
