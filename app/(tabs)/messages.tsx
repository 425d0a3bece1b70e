import { useTranslation } from 'react-i18next';

import { ChatSignInGate } from '@/components/chat/ChatSignInGate';
import { ConversationList } from '@/components/chat/ConversationList';
import { Screen } from '@/components/ui/Screen';

export default function MessagesScreen() {
  const { t } = useTranslation();

  return (
    <Screen isTab title={t('common.tabs.messages')}>
      <ChatSignInGate>
        <ConversationList />
      </ChatSignInGate>
    </Screen>
  );
}
