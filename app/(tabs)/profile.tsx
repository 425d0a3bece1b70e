import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountRows } from '@/components/account/AccountRows';
import { ActivityRows } from '@/components/account/ActivityRows';
import { AddListingCard } from '@/components/account/AddListingCard';
import { DeleteAccountRow } from '@/components/account/DeleteAccountRow';
import { DisplaySettingsRows } from '@/components/account/DisplaySettingsRows';
import { GuestCard } from '@/components/account/GuestCard';
import { LanguageToggle } from '@/components/account/LanguageToggle';
import { SignOutRow } from '@/components/account/SignOutRow';
import { UserSummary } from '@/components/account/UserSummary';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useSignedInUser } from '@/hooks/useSignedInUser';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const user = useSignedInUser();

  return (
    <Screen isTab title={t('common.tabs.profile')} actions={<LanguageToggle />}>
      <ScrollBody key={user?.id}>
        <View className="gap-4">
          {user ? <UserSummary user={user} /> : <GuestCard />}
          <AddListingCard />
          {user && <ActivityRows />}
          <DisplaySettingsRows />
          {user && <AccountRows user={user} />}
          {user && (
            <RowGroup>
              <SignOutRow />
              <DeleteAccountRow user={user} />
            </RowGroup>
          )}
        </View>
      </ScrollBody>
    </Screen>
  );
}
