import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useUpdateUser } from '@/hooks/account/useAccountMutations';
import { requireOnline } from '@/lib/guards';
import type { User } from '@/types/api';

export function AccountRows({ user }: { user: User }) {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useUpdateUser();
  const { fallbackNotificationsEnabled } = isPending ? { ...user, ...variables } : user;

  return (
    <RowGroup title={t('account.profile.account')}>
      <ListRow
        icon={UserRound}
        label={t('account.name.label')}
        value={user.displayName}
        onPress={() => router.navigate('/account/name')}
      />
      <ListRow
        icon={Smartphone}
        label={t('account.phone.label')}
        value={t(user.phone ? 'account.phone.verified' : 'account.phone.missing')}
        onPress={() => router.navigate('/account/phone')}
      />
      <SwitchRow
        icon={BellRing}
        label={t(user.email ? 'account.email.reminders' : 'account.phone.reminders')}
        hint={t('account.profile.remindersHint')}
        isOn={fallbackNotificationsEnabled}
        onChange={(isOn) => requireOnline(() => mutate({ fallbackNotificationsEnabled: isOn }))}
      />
      <ListRow
        icon={Ban}
        label={t('account.profile.blockedUsers')}
        onPress={() => router.navigate('/account/blocked')}
      />
    </RowGroup>
  );
}
