import { BATCH_WINDOW_MS, scheduleRefetch } from '@/lib/scheduleRefetch';
import { subscribeToFrames } from '@/lib/socket/appSocket';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';
import type { Message } from '@/types/api';

import { refetchConversation, updateListedConversation } from './conversationCache';
import { buildHistoryKey, getCachedHistory, updateCachedHistory } from './messageCache';
import { applyReadReceipt, isMissingMessages, mergeMessages } from './messageHistory';
import { CHAT_KEYS } from './queryKeys';

/** When more conversations change at once, as after a long absence, whole pages cost less. */
const MAX_SINGLE_REFRESH_COUNT = 5;

/** Keeps the cached threads, the conversation list and the unread count in step with the socket. */
export function synchronizeChatCache(): Unsubscribe {
  const staleIds = new Set<string>();
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRefresh(conversationId: string): void {
    if (staleIds.size === 0) batchTimer = setTimeout(refreshStaleConversations, BATCH_WINDOW_MS);
    staleIds.add(conversationId);
    scheduleRefetch(CHAT_KEYS.unreadCount);
  }

  function refreshStaleConversations(): void {
    if (staleIds.size > MAX_SINGLE_REFRESH_COUNT) scheduleRefetch(CHAT_KEYS.all);
    else staleIds.forEach((conversationId) => void refreshConversation(conversationId));
    staleIds.clear();
  }

  return combineSubscriptions(
    subscribeToFrames('message:new', (message) => {
      cacheMessage(message);
      scheduleRefresh(message.conversationId);
    }),
    subscribeToFrames('message:read', (receipt) => {
      updateCachedHistory(receipt.conversationId, (cached) => applyReadReceipt(cached, receipt));
      scheduleRefresh(receipt.conversationId);
    }),
    // A notification also announces a message whose own frame was lost.
    subscribeToFrames('notification:new', ({ kind, path }) => {
      if (kind === 'message') scheduleRefresh(path.replace('/conversations/', ''));
    }),
    // A refusal usually means that the conversation has become read-only.
    subscribeToFrames('error', () => scheduleRefetch(CHAT_KEYS.details)),
    subscribeToFrames('auth:ok', () => scheduleRefetch(CHAT_KEYS.all)),
    () => clearTimeout(batchTimer),
  );
}

function cacheMessage(message: Message): void {
  const { conversationId } = message;
  const history = updateCachedHistory(conversationId, (cached) => mergeMessages(cached, [message]));
  if (!history || isMissingMessages(history, message)) {
    scheduleRefetch(buildHistoryKey(conversationId));
  }
}

async function refreshConversation(conversationId: string): Promise<void> {
  const conversation = await refetchConversation(conversationId);
  if (!conversation) return scheduleRefetch(CHAT_KEYS.all);

  const history = getCachedHistory(conversationId);
  if (history && isMissingMessages(history, conversation.lastMessage)) {
    scheduleRefetch(buildHistoryKey(conversationId));
  }
  await updateListedConversation(conversation);
}
