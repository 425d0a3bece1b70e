import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { PERSISTED_QUERY_MAX_AGE_MS } from '@/lib/queryPersistence';
import { fetchCities, fetchDistricts } from '@/services/cities';
import type { City, District } from '@/types/api';

const CITY_QUERY_OPTIONS = {
  staleTime: 60 * 60 * 1000,
  gcTime: PERSISTED_QUERY_MAX_AGE_MS,
  meta: { isPersisted: true },
};

export function useCities(): UseQueryResult<City[]> {
  return useQuery({ queryKey: ['cities'], queryFn: fetchCities, ...CITY_QUERY_OPTIONS });
}

export function useDistricts(cityId: string | null | undefined): UseQueryResult<District[]> {
  return useQuery({
    queryKey: ['cities', cityId, 'districts'],
    queryFn: cityId ? () => fetchDistricts(cityId) : skipToken,
    ...CITY_QUERY_OPTIONS,
  });
}
