import { apiClient } from '@/lib/apiClient';
import type { Listing, Schemas } from '@/types/api';

type ResolvedLocation = Schemas['ResolvedLocation'];

/** Fails with `area_not_covered` outside every enabled city. */
export async function resolveLocation(
  position: Pick<Listing, 'lat' | 'lng'>,
): Promise<ResolvedLocation> {
  const { data } = await apiClient.get<ResolvedLocation>('/geo/resolve', { params: position });
  return data;
}
