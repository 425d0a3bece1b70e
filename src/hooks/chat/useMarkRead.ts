import { useEffect } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { sendFrame } from '@/lib/socket/appSocket';
import { useSocketStore } from '@/store/useSocketStore';
import type { Conversation } from '@/types/api';

/** Marks the conversation as read up to `messageId`, as soon as its screen is in view. */
export function useMarkRead({ id, chatChannelId }: Conversation, messageId?: string): void {
  const { pushGateway } = useAdapters();
  const isVisible = useIsScreenVisible();
  const isConnected = useSocketStore(({ status }) => status === 'connected');

  useEffect(() => {
    if (!messageId || !isVisible || !isConnected) return;
    sendFrame('message:read', { conversationId: id, messageId });
    void pushGateway.dismissNotification(chatChannelId);
  }, [chatChannelId, id, isConnected, isVisible, messageId, pushGateway]);
}
