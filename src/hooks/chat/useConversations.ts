import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createConversationQueryOptions } from '@/lib/chat/conversationCache';
import { CHAT_KEYS } from '@/lib/chat/queryKeys';
import { createCursorOptions, type PagedQueryResult } from '@/lib/pagination';
import { queryClient } from '@/lib/queryClient';
import { createConversation, fetchConversations } from '@/services/conversations';
import type { Conversation } from '@/types/api';

export function useConversations(): PagedQueryResult<Conversation> {
  return useInfiniteQuery({
    queryKey: CHAT_KEYS.conversations,
    ...createCursorOptions(fetchConversations),
  });
}

export function useConversation(conversationId: string): UseQueryResult<Conversation> {
  return useQuery(createConversationQueryOptions(conversationId));
}

/** The id of the user's conversation about a listing. Creating it is idempotent, hence a query. */
export function useConversationId(listingId: string): UseQueryResult<string> {
  return useQuery({
    queryKey: [...CHAT_KEYS.idByListing, listingId],
    queryFn: async () => {
      const conversation = await createConversation(listingId);
      const { queryKey } = createConversationQueryOptions(conversation.id);
      queryClient.setQueryData(queryKey, conversation);
      return conversation.id;
    },
  });
}
