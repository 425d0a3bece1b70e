import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChatSignInGate } from '@/components/chat/ChatSignInGate';
import { ConversationResolver } from '@/components/chat/ConversationResolver';
import { Thread } from '@/components/chat/Thread';
import { Screen } from '@/components/ui/Screen';
import { useSignedInUser } from '@/hooks/useSignedInUser';

/** `/conversations/new?listingId=` opens the conversation about a listing. */
export default function ConversationScreen() {
  const { t } = useTranslation();
  const { id, listingId } = useLocalSearchParams<{ id: string; listingId?: string }>();
  const user = useSignedInUser();
  if (user && !listingId) return <Thread key={id} conversationId={id} />;

  return (
    <Screen title={t('chat.conversation')}>
      <ChatSignInGate>
        {listingId ? <ConversationResolver listingId={listingId} /> : null}
      </ChatSignInGate>
    </Screen>
  );
}
