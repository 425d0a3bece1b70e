import { apiClient } from '@/lib/apiClient';
import type { Listing, ListingQuery, Page, Schemas } from '@/types/api';

export function getListingPath(listingId: string): string {
  return `/listings/${encodeURIComponent(listingId)}`;
}

export async function fetchListings(query: ListingQuery): Promise<Page<Listing>> {
  const { data } = await apiClient.get<Page<Listing>>('/listings', { params: query });
  return data;
}

export async function fetchListing(listingId: string): Promise<Listing> {
  const { data } = await apiClient.get<Listing>(getListingPath(listingId));
  return data;
}

export async function fetchListingPhone(listingId: string): Promise<string> {
  const { data } = await apiClient.get<{ phone: string }>(`${getListingPath(listingId)}/phone`);
  return data.phone;
}

export async function createListing(body: Schemas['ListingCreateRequest']): Promise<Listing> {
  const { data } = await apiClient.post<Listing>('/listings', body);
  return data;
}

export async function updateListing(
  listingId: string,
  changes: Schemas['PatchedListingUpdateRequest'],
): Promise<Listing> {
  const { data } = await apiClient.patch<Listing>(getListingPath(listingId), changes);
  return data;
}

export async function recordListingView(listingId: string): Promise<void> {
  await apiClient.post(`${getListingPath(listingId)}/view`);
}
