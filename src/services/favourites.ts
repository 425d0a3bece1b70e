import { apiClient } from '@/lib/apiClient';
import type { Listing, Page } from '@/types/api';

export interface FavouriteChange {
  listingId: string;
  isFavourite: boolean;
}

export async function fetchFavourites(cursor: string | undefined): Promise<Page<Listing>> {
  const { data } = await apiClient.get<Page<Listing>>('/favourites', { params: { cursor } });
  return data;
}

export async function saveFavourite({ listingId, isFavourite }: FavouriteChange): Promise<void> {
  await apiClient.request({
    method: isFavourite ? 'PUT' : 'DELETE',
    url: `/favourites/${encodeURIComponent(listingId)}`,
  });
}
