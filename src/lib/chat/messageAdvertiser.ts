import { router } from 'expo-router';

import { requireOnline, requireSignIn } from '@/lib/guards';
import { queryClient } from '@/lib/queryClient';
import { useAuthStore } from '@/store/useAuthStore';
import type { Listing } from '@/types/api';

import { CHAT_KEYS } from './queryKeys';

/** Opens the thread about a listing without waiting for the server, after sign-in for a guest. */
export function messageAdvertiser(listing: Pick<Listing, 'id' | 'ownerId'>): void {
  const conversationId = queryClient.getQueryData<string>([...CHAT_KEYS.idByListing, listing.id]);
  if (conversationId) return router.navigate(`/conversations/${conversationId}`);

  requireOnline(() =>
    requireSignIn(() => {
      // A guest can turn out to be the listing's owner.
      if (useAuthStore.getState().user?.id === listing.ownerId) return;
      router.navigate(`/conversations/new?listingId=${listing.id}`);
    }),
  );
}
