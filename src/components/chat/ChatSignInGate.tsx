import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInGate } from '@/components/ui/SignInGate';

export function ChatSignInGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();

  return (
    <SignInGate icon={MessagesSquare} title={t('chat.guest.title')} hint={t('chat.guest.hint')}>
      {children}
    </SignInGate>
  );
}
