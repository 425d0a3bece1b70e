import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { CHAT_KEYS } from '@/lib/chat/queryKeys';
import { requireOnline, requireSignIn } from '@/lib/guards';
import { queryClient } from '@/lib/queryClient';
import { createConversation } from '@/services/conversations';
import { useAuthStore } from '@/store/useAuthStore';
import type { Conversation, Listing } from '@/types/api';

/** Returns a function that opens the thread about a listing, after sign-in for a guest. */
export function useMessageAdvertiser(): (listing: Pick<Listing, 'id' | 'ownerId'>) => void {
  const { mutate } = useMutation({ mutationFn: createConversation, onSuccess: openThread });

  return (listing) =>
    requireOnline(() =>
      requireSignIn(() => {
        // A guest can turn out to be the listing's owner.
        if (useAuthStore.getState().user?.id !== listing.ownerId) mutate(listing.id);
      }),
    );
}

function openThread(conversation: Conversation): void {
  queryClient.setQueryData([...CHAT_KEYS.details, conversation.id], conversation);
  router.navigate(`/conversations/${conversation.id}`);
}
