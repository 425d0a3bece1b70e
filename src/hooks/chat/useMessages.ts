import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { buildHistoryKey, fetchLatestHistory, loadOlderMessages } from '@/lib/chat/messageCache';
import type { MessageHistory } from '@/lib/chat/messageHistory';
import { buildThreadMessages, type ThreadMessage } from '@/lib/chat/threadMessages';
import { useChatStore } from '@/store/useChatStore';
import type { Conversation, Message } from '@/types/api';

export function useMessageHistory({
  id,
  otherParty,
}: Conversation): UseQueryResult<MessageHistory> {
  return useQuery({
    queryKey: buildHistoryKey(id),
    queryFn: () => fetchLatestHistory(id, otherParty.id),
    // A socket frame renews the cached history even if it has missed earlier frames.
    staleTime: 0,
    // Merging already keeps unchanged messages, and a prepended page shifts every index.
    structuralSharing: false,
  });
}

export interface OlderMessages {
  /** The request failed, or is waiting for a connection. */
  isInterrupted: boolean;
  loadPage(): void;
}

/** Loads the page before `olderCursor`, if there is one. */
export function useOlderMessages(
  conversationId: string,
  olderCursor: string | null,
): OlderMessages {
  const { mutate, isPending, isError, isPaused } = useMutation({
    mutationFn: (cursor: string) => loadOlderMessages(conversationId, cursor),
    networkMode: 'online',
    meta: { isErrorHandled: () => true },
  });

  return {
    isInterrupted: isError || isPaused,
    loadPage: () => {
      if (olderCursor && !isPending) mutate(olderCursor);
    },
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
