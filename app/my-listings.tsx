import { router, useLocalSearchParams } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { MyListings } from '@/components/my-listings/MyListings';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SignInGate } from '@/components/ui/SignInGate';
import { requireSignIn } from '@/lib/guards';

export default function MyListingsScreen() {
  const { t } = useTranslation();
  // Each new listing resets the filter and the scroll position, either of which could hide it.
  const { publishedId } = useLocalSearchParams<{ publishedId?: string }>();

  return (
    <Screen
      variant="navy"
      title={t('myListings.title')}
      actions={
        <Button
          variant="gold"
          size="small"
          icon={Plus}
          label={t('myListings.add')}
          aria-label={t('listingForm.newTitle')}
          className="me-1"
          onPress={() => requireSignIn(() => router.navigate('/listings/new'))}
        />
      }
    >
      <SignInGate
        icon={House}
        title={t('myListings.guest.title')}
        hint={t('myListings.guest.hint')}
      >
        <MyListings key={publishedId} />
      </SignInGate>
    </Screen>
  );
}
