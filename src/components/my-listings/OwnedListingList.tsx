import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { PagedCardList } from '@/components/ui/PagedCardList';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useOwnedListings, useOwnerTotals } from '@/hooks/my-listings/useOwnedListings';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { refetchFirstPage } from '@/lib/pagination';
import type { Listing } from '@/types/api';

import { DeleteListingSheet } from './DeleteListingSheet';
import { OwnedListingCard } from './OwnedListingCard';
import { OwnedListingSkeleton } from './OwnedListingSkeleton';

interface OwnedListingListProps {
  status: Listing['status'] | undefined;
  draftCards: ReactElement[];
  emptyState: ReactNode;
}

export function OwnedListingList({ status, draftCards, emptyState }: OwnedListingListProps) {
  const listings = useOwnedListings(status);
  const totals = useOwnerTotals();
  const refreshProps = usePullToRefresh(() =>
    Promise.all([refetchFirstPage(listings), totals.refetch()]),
  );
  const [listingToDelete, setListingToDelete] = useState<Listing | null>(null);
  const renderCard = useCallback(
    ({ item }: { item: Listing }) => (
      <OwnedListingCard listing={item} onDelete={setListingToDelete} />
    ),
    [],
  );

  const hasDrafts = draftCards.length > 0;
  const list = (
    <PagedCardList
      query={listings}
      renderItem={renderCard}
      ListHeaderComponent={hasDrafts ? <View className="gap-3 pb-3">{draftCards}</View> : null}
      skeleton={<OwnedListingSkeleton />}
      emptyState={hasDrafts ? null : emptyState}
      {...refreshProps}
    />
  );

  // Drafts are on the device, so they also show above the loading, error and offline states.
  if (hasDrafts && !listings.data) {
    return (
      <ScrollBody>
        {draftCards}
        <View className="-m-4">{list}</View>
      </ScrollBody>
    );
  }
  return (
    <>
      {list}
      {listingToDelete && (
        <DeleteListingSheet listing={listingToDelete} onClose={() => setListingToDelete(null)} />
      )}
    </>
  );
}
