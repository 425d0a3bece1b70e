import { useAuthStore } from '@/store/useAuthStore';
import type { Listing } from '@/types/api';

export function useIsListingOwner({ ownerId }: Pick<Listing, 'ownerId'>): boolean {
  return useAuthStore((auth) => auth.user?.id === ownerId);
}
