import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChatSignInGate } from '@/components/chat/ChatSignInGate';
import { Thread } from '@/components/chat/Thread';
import { Screen } from '@/components/ui/Screen';
import { useSignedInUser } from '@/hooks/useSignedInUser';

export default function ConversationScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useSignedInUser();
  if (user) return <Thread key={id} conversationId={id} />;

  return (
    <Screen title={t('chat.conversation')}>
      <ChatSignInGate />
    </Screen>
  );
}
