import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { BlockedUserList } from '@/components/moderation/BlockedUserList';
import { Screen } from '@/components/ui/Screen';
import { SignInGate } from '@/components/ui/SignInGate';

export default function BlockedUsersScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('account.profile.blockedUsers')}>
      <SignInGate
        icon={Ban}
        title={t('moderation.blockedUsers.guest.title')}
        hint={t('moderation.blockedUsers.guest.hint')}
      >
        <BlockedUserList />
      </SignInGate>
    </Screen>
  );
}
