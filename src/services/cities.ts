import { apiClient } from '@/lib/apiClient';
import type { City, District } from '@/types/api';

export async function fetchCities(): Promise<City[]> {
  const { data } = await apiClient.get<City[]>('/cities');
  return data;
}

export async function fetchDistricts(cityId: string): Promise<District[]> {
  const { data } = await apiClient.get<District[]>(
    `/cities/${encodeURIComponent(cityId)}/districts`,
  );
  return data;
}
