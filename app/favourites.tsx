import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { UserFavourites } from '@/components/favourites/UserFavourites';
import { Screen } from '@/components/ui/Screen';
import { SignInGate } from '@/components/ui/SignInGate';
import { useSignedInUser } from '@/hooks/useSignedInUser';

export default function FavouritesScreen() {
  const { t } = useTranslation();
  const user = useSignedInUser();
  if (user) return <UserFavourites />;

  return (
    <Screen title={t('favourites.title')}>
      <SignInGate
        icon={Heart}
        title={t('favourites.guest.title')}
        hint={t('favourites.guest.hint')}
      />
    </Screen>
  );
}
