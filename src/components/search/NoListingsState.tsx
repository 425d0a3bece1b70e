import { router } from 'expo-router';
import HousePlus from 'lucide-react-native/icons/house-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { requireSignIn } from '@/lib/guards';
import { countActiveFilters } from '@/lib/search/listingFilter';
import { clearFilter, useFilterStore } from '@/store/useFilterStore';

export function NoListingsState() {
  const { t } = useTranslation();
  const hasFilter = useFilterStore(countActiveFilters) > 0;

  return hasFilter ? (
    <EmptyState
      icon={SearchX}
      title={t('search.noMatch.title')}
      hint={t('search.noMatch.hint')}
      action={{ label: t('search.clearFilters'), onPress: clearFilter }}
    />
  ) : (
    <EmptyState
      icon={HousePlus}
      title={t('search.noListings.title')}
      hint={t('search.noListings.hint')}
      action={{
        label: t('listing.actions.add'),
        onPress: () => requireSignIn(() => router.navigate('/listings/new')),
      }}
    />
  );
}
