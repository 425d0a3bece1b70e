import { queryClient } from '@/lib/queryClient';
import { fetchMessages } from '@/services/conversations';

import { findFirstMissingSequence, mergeMessages, type MessageHistory } from './messageHistory';
import { CHAT_KEYS } from './queryKeys';

export function buildHistoryKey(conversationId: string): string[] {
  return [...CHAT_KEYS.messages, conversationId];
}

/** Applies `update` and returns its result, unless the conversation's history is not cached. */
export function updateCachedHistory(
  conversationId: string,
  update: (history: MessageHistory) => MessageHistory,
): MessageHistory | undefined {
  const queryKey = buildHistoryKey(conversationId);
  return queryClient.setQueryData<MessageHistory>(
    queryKey,
    (history) => history && update(history),
  );
}

/** Fetches the newest page, and as many more as it takes to reach the cached messages. */
export async function fetchLatestHistory(conversationId: string): Promise<MessageHistory> {
  const getCachedHistory = (): MessageHistory | undefined =>
    queryClient.getQueryData(buildHistoryKey(conversationId));
  const initialHistory = getCachedHistory();
  const firstMissingSequence = initialHistory ? findFirstMissingSequence(initialHistory) : Infinity;

  let page = await fetchMessages(conversationId);
  const messages = [...page.results];
  while (page.nextCursor && page.results.every(({ sequence }) => sequence > firstMissingSequence)) {
    page = await fetchMessages(conversationId, page.nextCursor);
    messages.push(...page.results);
  }

  // The cache is read again because the socket may have added messages during the requests.
  const history = getCachedHistory() ?? { messages: [], olderCursor: page.nextCursor };
  return mergeMessages(history, messages);
}

export async function loadOlderMessages(conversationId: string, cursor: string): Promise<void> {
  const page = await fetchMessages(conversationId, cursor);
  updateCachedHistory(conversationId, ({ messages }) =>
    mergeMessages({ messages, olderCursor: page.nextCursor }, page.results),
  );
}
