import { useLocalSearchParams } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';

import { ListingStats } from '@/components/stats/ListingStats';
import { ShareListingButton } from '@/components/stats/ShareListingButton';
import { Screen } from '@/components/ui/Screen';
import { SignInGate } from '@/components/ui/SignInGate';

export default function ListingStatsScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <Screen
      variant="navy"
      title={t('listing.actions.stats')}
      actions={<ShareListingButton listingId={id} />}
    >
      <SignInGate
        icon={ChartColumn}
        title={t('myListings.guest.title')}
        hint={t('myListings.guest.hint')}
      >
        <ListingStats listingId={id} />
      </SignInGate>
    </Screen>
  );
}
