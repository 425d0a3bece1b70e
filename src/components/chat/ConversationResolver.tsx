import { useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { UnavailableListingState } from '@/components/details/UnavailableListingState';
import { QueryView } from '@/components/ui/QueryView';
import { useConversationId } from '@/hooks/chat/useConversations';

import { ThreadSkeleton } from './ThreadSkeleton';

type ThreadNavigation = NavigationProp<{ thread: { id: string; listingId?: string } }>;

/** Finds or creates the conversation about a listing, and gives its id to the current route. */
export function ConversationResolver({ listingId }: { listingId: string }) {
  const navigation = useNavigation<ThreadNavigation>();
  const query = useConversationId(listingId);
  const { data: id } = query;

  // A redirect would play the screen's opening transition a second time.
  useEffect(() => {
    if (id) navigation.setParams({ id, listingId: undefined });
  }, [id, navigation]);

  return (
    <QueryView
      query={query}
      skeleton={<ThreadSkeleton />}
      notFoundState={<UnavailableListingState />}
    >
      {() => <ThreadSkeleton />}
    </QueryView>
  );
}
