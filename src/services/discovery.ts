import { apiClient } from '@/lib/apiClient';
import type { ListingFilter } from '@/lib/search/listingFilter';
import type { ListingCount, MapListings, NearbyPage } from '@/types/api';
import type { Coordinates, MapRegion } from '@/types/geo';

export async function fetchListingCount(filter: ListingFilter): Promise<ListingCount> {
  const { data } = await apiClient.get<ListingCount>('/listings/count', { params: filter });
  return data;
}

export async function fetchMapListings(
  filter: ListingFilter,
  { bbox, zoom }: MapRegion,
  signal?: AbortSignal,
): Promise<MapListings> {
  const params = { ...filter, bbox: bbox.join(','), zoom };
  const { data } = await apiClient.get<MapListings>('/listings/map', { params, signal });
  return data;
}

export async function fetchNearbyListings(
  params: ListingFilter & Partial<Coordinates> & { cursor: string | undefined },
): Promise<NearbyPage> {
  const { data } = await apiClient.get<NearbyPage>('/listings/nearby', { params });
  return data;
}
