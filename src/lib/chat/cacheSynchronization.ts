import { scheduleRefetch } from '@/lib/scheduleRefetch';
import { subscribeToFrames } from '@/lib/socket/appSocket';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';
import type { Message, ReadReceipt } from '@/types/api';

import { buildHistoryKey, updateCachedHistory } from './messageCache';
import { applyReadReceipt, findFirstMissingSequence, mergeMessages } from './messageHistory';
import { CHAT_KEYS } from './queryKeys';

/** Keeps the cached threads, the conversation list and the unread count in step with the socket. */
export function synchronizeChatCache(): Unsubscribe {
  return combineSubscriptions(
    subscribeToFrames('message:new', cacheMessage),
    subscribeToFrames('message:read', cacheReadReceipt),
    // A refusal usually means that the conversation has become read-only.
    subscribeToFrames('error', () => scheduleRefetch(CHAT_KEYS.details)),
  );
}

function cacheMessage(message: Message): void {
  const { conversationId, sequence } = message;
  const history = updateCachedHistory(conversationId, (cached) => mergeMessages(cached, [message]));
  if (!history || findFirstMissingSequence(history) < sequence) {
    scheduleRefetch(buildHistoryKey(conversationId));
  }
  scheduleRefetch(CHAT_KEYS.summaries);
}

function cacheReadReceipt(receipt: ReadReceipt): void {
  updateCachedHistory(receipt.conversationId, (cached) => applyReadReceipt(cached, receipt));
  scheduleRefetch(CHAT_KEYS.summaries);
}
