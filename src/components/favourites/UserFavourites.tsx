import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { ListingCard } from '@/components/listing/ListingCard';
import { ListingCardSkeleton } from '@/components/listing/ListingCardSkeleton';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedCardList } from '@/components/ui/PagedCardList';
import { Screen } from '@/components/ui/Screen';
import { useComparisonSelection } from '@/hooks/favourites/useComparisonSelection';
import { useFavourites } from '@/hooks/favourites/useFavourites';
import { useSaveFavourite } from '@/hooks/favourites/useSaveFavourite';
import { requireOnline } from '@/lib/guards';
import { MIN_COMPARED_LISTINGS } from '@/lib/listing/comparison';
import { flattenPages } from '@/lib/pagination';
import { showToast } from '@/store/useToastStore';
import type { Listing } from '@/types/api';

import { UnavailableFavouriteCard } from './UnavailableFavouriteCard';

export function UserFavourites() {
  const { t } = useTranslation();
  const query = useFavourites();
  const saveFavourite = useSaveFavourite();
  const { canCompare, selectedIds, toggleSelectionMode, toggleListing } = useComparisonSelection(
    flattenPages(query.data),
  );

  // The card disappears at once, and the user may never find that listing again.
  function offerUndo(listingId: string): void {
    const onPress = () => requireOnline(() => saveFavourite({ listingId, isFavourite: true }));
    const action = { label: t('favourites.undo'), onPress };
    showToast({ message: t('favourites.removed'), tone: 'success', action });
  }

  function renderFavourite({ item: listing }: { item: Listing }) {
    if (listing.status !== 'active') return <UnavailableFavouriteCard listing={listing} />;
    const selection = selectedIds
      ? { isSelected: selectedIds.includes(listing.id), onToggle: () => toggleListing(listing.id) }
      : undefined;
    return (
      <ListingCard
        listing={listing}
        selection={selection}
        onUnfavourite={() => offerUndo(listing.id)}
      />
    );
  }

  return (
    <Screen
      title={t('favourites.title')}
      subtitle={selectedIds ? t('favourites.compare.selectionHint') : undefined}
      actions={
        canCompare && (
          <Button
            variant="secondary"
            size="small"
            label={t(selectedIds ? 'common.cancel' : 'favourites.compare.title')}
            onPress={toggleSelectionMode}
          />
        )
      }
    >
      <PagedCardList
        query={query}
        renderItem={renderFavourite}
        getItemType={(listing) => listing.status}
        skeleton={<ListingCardSkeleton />}
        emptyState={
          <EmptyState
            icon={Heart}
            title={t('favourites.empty.title')}
            hint={t('favourites.empty.hint')}
            action={{ label: t('favourites.empty.action'), onPress: () => router.dismissTo('/') }}
          />
        }
      />
      {selectedIds && (
        <ActionBar>
          <Button
            icon={Columns2}
            label={t('favourites.compare.submit', { value: selectedIds.length })}
            disabled={selectedIds.length < MIN_COMPARED_LISTINGS}
            className="flex-1"
            onPress={() =>
              router.navigate({ pathname: '/compare', params: { ids: selectedIds.join(',') } })
            }
          />
        </ActionBar>
      )}
    </Screen>
  );
}
