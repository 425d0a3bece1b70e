import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { SignInGate } from '@/components/ui/SignInGate';

/** What a guest sees at a link to one of the account's forms. */
export function GuestAccountScreen({ title }: { title: string }) {
  const { t } = useTranslation();

  return (
    <Screen title={title}>
      <SignInGate
        icon={UserRound}
        title={t('account.guest.title')}
        hint={t('account.guest.hint')}
      />
    </Screen>
  );
}
