import type { InfiniteData, UseQueryOptions } from '@tanstack/react-query';

import { flattenPages } from '@/lib/pagination';
import { queryClient } from '@/lib/queryClient';
import { fetchConversation } from '@/services/conversations';
import type { Conversation, Page } from '@/types/api';

import { upsertConversation } from './conversationPages';
import { CHAT_KEYS } from './queryKeys';

type ConversationListData = InfiniteData<Page<Conversation>>;

/** Starts from the list's copy, so that a thread opens with its header in place. */
export function createConversationQueryOptions(
  conversationId: string,
): UseQueryOptions<Conversation> {
  return {
    queryKey: [...CHAT_KEYS.details, conversationId],
    queryFn: () => fetchConversation(conversationId),
    initialData: () => findListedConversation(conversationId),
    staleTime: 0,
  };
}

function findListedConversation(conversationId: string): Conversation | undefined {
  const data = queryClient.getQueryData<ConversationListData>(CHAT_KEYS.conversations);
  return flattenPages(data).find(({ id }) => id === conversationId);
}

/** Resolves to undefined if the request fails or the user signs out. */
export async function refetchConversation(
  conversationId: string,
): Promise<Conversation | undefined> {
  const options = createConversationQueryOptions(conversationId);
  await queryClient.cancelQueries({ queryKey: options.queryKey });
  await queryClient.prefetchQuery(options);
  const state = queryClient.getQueryState<Conversation>(options.queryKey);
  return state?.error ? undefined : state?.data;
}

export async function updateListedConversation(conversation: Conversation): Promise<void> {
  const queryKey = CHAT_KEYS.conversations;
  // Waits for a running request, which would overwrite the update with the pages it started from.
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  queryClient.setQueryData<ConversationListData>(
    queryKey,
    (data) => data && { ...data, pages: upsertConversation(data.pages, conversation) },
  );
}
