import {
  type InfiniteData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { CHAT_KEYS } from '@/lib/chat/queryKeys';
import { createCursorOptions, flattenPages, type PagedQueryResult } from '@/lib/pagination';
import { queryClient } from '@/lib/queryClient';
import { fetchConversation, fetchConversations } from '@/services/conversations';
import type { Conversation, Page } from '@/types/api';

export function useConversations(): PagedQueryResult<Conversation> {
  return useInfiniteQuery({
    queryKey: CHAT_KEYS.conversations,
    ...createCursorOptions(fetchConversations),
  });
}

/** Starts from the list's copy, so that a thread opens with its header in place. */
export function useConversation(conversationId: string): UseQueryResult<Conversation> {
  return useQuery({
    queryKey: [...CHAT_KEYS.details, conversationId],
    queryFn: () => fetchConversation(conversationId),
    initialData: () => findListedConversation(conversationId),
    staleTime: 0,
  });
}

function findListedConversation(conversationId: string): Conversation | undefined {
  const data = queryClient.getQueryData<InfiniteData<Page<Conversation>>>(CHAT_KEYS.conversations);
  return flattenPages(data).find(({ id }) => id === conversationId);
}
