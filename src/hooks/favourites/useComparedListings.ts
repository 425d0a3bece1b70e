import { useQueries } from '@tanstack/react-query';

import { hasErrorStatus } from '@/lib/apiError';
import { createListingQueryOptions } from '@/lib/listing/listingQuery';
import type { Listing } from '@/types/api';

interface ComparedListingsQuery {
  data: Listing[] | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => void;
}

/** Loads the listings as one query. A listing that is no longer available is left out. */
export function useComparedListings(listingIds: string[]): ComparedListingsQuery {
  const queries = useQueries({ queries: listingIds.map(createListingQueryOptions) }).filter(
    ({ error }) => !hasErrorStatus(error, 404),
  );
  const listings = queries.flatMap(({ data }) => data ?? []);

  return {
    data: listings.length === queries.length ? listings : undefined,
    error: queries.find(({ error }) => error)?.error ?? null,
    isPaused: queries.some(({ isPaused }) => isPaused),
    refetch: () => queries.forEach(({ refetch }) => void refetch()),
  };
}
