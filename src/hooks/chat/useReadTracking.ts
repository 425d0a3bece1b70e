import type { ViewToken } from '@shopify/flash-list';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { sendFrame } from '@/lib/socket/appSocket';
import { useSocketStore } from '@/store/useSocketStore';
import type { Conversation, Message } from '@/types/api';

interface ReadTracking {
  /** The first message that was unread when the thread opened. */
  firstUnreadId: string | undefined;
  unreadCount: number;
  onViewableItemsChanged(change: { viewableItems: ViewToken<unknown>[] }): void;
}

/** Marks messages as read as they come into view, in a list that starts with `storedMessages`. */
export function useReadTracking(
  conversation: Conversation,
  storedMessages: Message[],
): ReadTracking {
  const unreadMessages = storedMessages.filter(
    ({ senderId, readAt }) => senderId === conversation.otherParty.id && !readAt,
  );
  const [firstUnreadId] = useState(unreadMessages[0]?.id);
  const [viewedSequence, setViewedSequence] = useState(0);
  useMarkRead(
    conversation,
    unreadMessages.findLast(({ sequence }) => sequence <= viewedSequence)?.id,
  );

  return {
    firstUnreadId,
    unreadCount: unreadMessages.filter(({ sequence }) => sequence > viewedSequence).length,
    onViewableItemsChanged: ({ viewableItems }) => {
      const lastIndex = Math.min(viewableItems.at(-1)?.index ?? -1, storedMessages.length - 1);
      const sequence = storedMessages[lastIndex]?.sequence ?? 0;
      setViewedSequence((previous) => Math.max(previous, sequence));
    },
  };
}

/** Marks the conversation as read up to `messageId`, as soon as its screen is in view. */
function useMarkRead({ id, chatChannelId }: Conversation, messageId?: string): void {
  const { pushGateway } = useAdapters();
  const isVisible = useIsScreenVisible();
  const isConnected = useSocketStore(({ status }) => status === 'connected');

  useEffect(() => {
    if (!messageId || !isVisible || !isConnected) return;
    sendFrame('message:read', { conversationId: id, messageId });
    void pushGateway.dismissNotification(chatChannelId);
  }, [chatChannelId, id, isConnected, isVisible, messageId, pushGateway]);
}
