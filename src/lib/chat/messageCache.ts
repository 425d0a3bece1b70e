import { queryClient } from '@/lib/queryClient';
import { fetchMessages } from '@/services/conversations';
import type { Message } from '@/types/api';

import { findFirstMissingSequence, mergeMessages, type MessageHistory } from './messageHistory';
import { CHAT_KEYS } from './queryKeys';

/** Bounds the wait for a thread with a very long run of unread messages. */
const MAX_INITIAL_MESSAGE_COUNT = 200;

export function buildHistoryKey(conversationId: string): string[] {
  return [...CHAT_KEYS.messages, conversationId];
}

export function getCachedHistory(conversationId: string): MessageHistory | undefined {
  return queryClient.getQueryData(buildHistoryKey(conversationId));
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

/**
 * Fetches the newest page, and as many more as it takes to reach the cached messages or, without
 * any, the first unread message.
 */
export async function fetchLatestHistory(
  conversationId: string,
  otherPartyId: string,
): Promise<MessageHistory> {
  const initialHistory = getCachedHistory(conversationId);
  const firstMissingSequence = initialHistory && findFirstMissingSequence(initialHistory);

  function needsOlderPage(messages: Message[]): boolean {
    if (firstMissingSequence)
      return messages.every(({ sequence }) => sequence > firstMissingSequence);
    const oldestReceived = messages.findLast(({ senderId }) => senderId === otherPartyId);
    return oldestReceived?.readAt === null && messages.length < MAX_INITIAL_MESSAGE_COUNT;
  }

  let page = await fetchMessages(conversationId);
  const messages = [...page.results];
  while (page.nextCursor && needsOlderPage(messages)) {
    page = await fetchMessages(conversationId, page.nextCursor);
    messages.push(...page.results);
  }

  // The cache is read again because the socket may have added messages during the requests.
  const history = getCachedHistory(conversationId) ?? {
    messages: [],
    olderCursor: page.nextCursor,
  };
  return mergeMessages(history, messages);
}

export async function loadOlderMessages(conversationId: string, cursor: string): Promise<void> {
  const page = await fetchMessages(conversationId, cursor);
  updateCachedHistory(conversationId, ({ messages }) =>
    mergeMessages({ messages, olderCursor: page.nextCursor }, page.results),
  );
}
