import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { ListingFilter } from '@/lib/search/listingFilter';
import { fetchListingCount } from '@/services/discovery';
import type { ListingCount } from '@/types/api';

/** The number of matches. The previous number stays while the next one loads, but not offline. */
export function useListingCount(filter: ListingFilter | undefined): ListingCount | undefined {
  const { data, isPlaceholderData, isFetching } = useQuery({
    queryKey: ['listings', 'count', filter],
    queryFn: filter ? () => fetchListingCount(filter) : skipToken,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  return isPlaceholderData && !isFetching ? undefined : data;
}
