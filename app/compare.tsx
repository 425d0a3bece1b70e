import { router, useLocalSearchParams } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { useTranslation } from 'react-i18next';

import { ComparisonSkeleton } from '@/components/favourites/ComparisonSkeleton';
import { ComparisonTable } from '@/components/favourites/ComparisonTable';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useComparedListings } from '@/hooks/favourites/useComparedListings';
import { MAX_COMPARED_LISTINGS, MIN_COMPARED_LISTINGS } from '@/lib/listing/comparison';

export default function CompareScreen() {
  const { t } = useTranslation();
  const { ids = '' } = useLocalSearchParams();
  const listingIds = [...new Set(String(ids).split(',').filter(Boolean))].slice(
    0,
    MAX_COMPARED_LISTINGS,
  );
  const query = useComparedListings(listingIds);

  return (
    <Screen title={t('favourites.compare.title')}>
      <QueryView query={query} skeleton={<ComparisonSkeleton columnCount={listingIds.length} />}>
        {(listings) =>
          listings.length >= MIN_COMPARED_LISTINGS ? (
            <ComparisonTable listings={listings} />
          ) : (
            <EmptyState
              icon={Columns2}
              title={t('favourites.compare.empty.title')}
              hint={t('favourites.compare.empty.hint')}
              action={{
                label: t('favourites.compare.empty.action'),
                onPress: () => router.dismissTo('/favourites'),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
