import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchListing } from '@/services/listings';
import type { Listing } from '@/types/api';

export function useListing(listingId: string): UseQueryResult<Listing> {
  return useQuery({
    queryKey: ['listings', 'detail', listingId],
    queryFn: () => fetchListing(listingId),
  });
}
