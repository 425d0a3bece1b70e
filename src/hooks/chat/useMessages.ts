import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { buildHistoryKey, fetchLatestHistory, loadOlderMessages } from '@/lib/chat/messageCache';
import type { MessageHistory } from '@/lib/chat/messageHistory';
import { buildThreadMessages, type ThreadMessage } from '@/lib/chat/threadMessages';
import { useChatStore } from '@/store/useChatStore';
import type { Conversation, Message } from '@/types/api';

export function useMessageHistory(conversationId: string): UseQueryResult<MessageHistory> {
  return useQuery({
    queryKey: buildHistoryKey(conversationId),
    queryFn: () => fetchLatestHistory(conversationId),
    // Merging already keeps unchanged messages, and a prepended page shifts every index.
    structuralSharing: false,
  });
}

/** Returns a function that loads the page before `olderCursor`, if there is one. */
export function useLoadOlderMessages(
  conversationId: string,
  olderCursor: string | null,
): () => void {
  const { mutate, isPending } = useMutation({
    mutationFn: (cursor: string) => loadOlderMessages(conversationId, cursor),
    networkMode: 'online',
  });

  return () => {
    if (olderCursor && !isPending) mutate(olderCursor);
  };
}

/** `storedMessages` followed by the conversation's messages that are still in the outbox. */
export function useThreadMessages(
  { id, otherParty }: Conversation,
  storedMessages: Message[],
): ThreadMessage[] {
  const outgoingMessages = useChatStore(
    useShallow(({ outbox }) => outbox.filter(({ conversationId }) => conversationId === id)),
  );
  return useMemo(
    () => buildThreadMessages(storedMessages, outgoingMessages, otherParty.id),
    [storedMessages, outgoingMessages, otherParty.id],
  );
}
