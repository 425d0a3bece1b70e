import { useEffect } from 'react';

import { synchronizeChatCache } from '@/lib/chat/cacheSynchronization';
import { startOutboxDelivery } from '@/lib/chat/outbox';
import { invalidateOnNotifications } from '@/lib/notificationInvalidation';
import { connectSocket } from '@/lib/socket/appSocket';
import { combineSubscriptions } from '@/lib/subscriptions';
import { useAuthStore } from '@/store/useAuthStore';
import { clearChatStore } from '@/store/useChatStore';

/** Runs the socket for as long as a user is signed in. Sign-out erases their unsent text. */
export function useSocketConnection(): void {
  const token = useAuthStore((auth) => auth.token);

  useEffect(() => {
    if (!token) return clearChatStore();
    return combineSubscriptions(
      synchronizeChatCache(),
      startOutboxDelivery(),
      invalidateOnNotifications(),
      connectSocket(token),
    );
  }, [token]);
}
