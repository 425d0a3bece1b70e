import { useQuery } from '@tanstack/react-query';

import { useSignedInUser } from '@/hooks/useSignedInUser';
import { CHAT_KEYS } from '@/lib/chat/queryKeys';
import { fetchUnreadCount } from '@/services/conversations';

/** The number of unread messages in all conversations; 0 for a guest. */
export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: CHAT_KEYS.unreadCount,
    queryFn: fetchUnreadCount,
    enabled: useSignedInUser() !== null,
  });
  return data ?? 0;
}
