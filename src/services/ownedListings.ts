import { apiClient } from '@/lib/apiClient';
import type { Listing, Page, Schemas } from '@/types/api';

import { getListingPath } from './listings';

export async function fetchOwnedListings(params: {
  status?: Listing['status'];
  cursor?: string;
}): Promise<Page<Listing>> {
  const { data } = await apiClient.get<Page<Listing>>('/me/listings', { params });
  return data;
}

export async function fetchOwnerTotals(): Promise<Schemas['OwnerTotals']> {
  const { data } = await apiClient.get<Schemas['OwnerTotals']>('/me/listings/totals');
  return data;
}

export async function fetchListingStats(listingId: string): Promise<Schemas['ListingStats']> {
  const path = `${getListingPath(listingId)}/stats`;
  const { data } = await apiClient.get<Schemas['ListingStats']>(path);
  return data;
}

export async function deleteListing(listingId: string): Promise<void> {
  await apiClient.delete(getListingPath(listingId));
}
