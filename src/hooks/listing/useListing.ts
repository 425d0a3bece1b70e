import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createListingQueryOptions } from '@/lib/listing/listingQuery';
import type { Listing } from '@/types/api';

export function useListing(listingId: string): UseQueryResult<Listing> {
  return useQuery(createListingQueryOptions(listingId));
}
