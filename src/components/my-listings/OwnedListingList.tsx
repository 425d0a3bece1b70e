import { type ReactElement, type ReactNode, useCallback, useState } from 'react';

import { PagedCardList } from '@/components/ui/PagedCardList';
import { useOwnedListings, useOwnerTotals } from '@/hooks/my-listings/useOwnedListings';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { Listing } from '@/types/api';

import { DeleteListingSheet } from './DeleteListingSheet';
import { OwnedListingCard } from './OwnedListingCard';
import { OwnedListingSkeleton } from './OwnedListingSkeleton';

interface OwnedListingListProps {
  status: Listing['status'] | undefined;
  header: ReactElement | null;
  emptyState: ReactNode;
}

export function OwnedListingList({ status, header, emptyState }: OwnedListingListProps) {
  const listings = useOwnedListings(status);
  const totals = useOwnerTotals();
  const refreshProps = usePullToRefresh(() => Promise.all([listings.refetch(), totals.refetch()]));
  const [listingToDelete, setListingToDelete] = useState<Listing | null>(null);
  const renderCard = useCallback(
    ({ item }: { item: Listing }) => (
      <OwnedListingCard listing={item} onDelete={setListingToDelete} />
    ),
    [],
  );

  return (
    <>
      <PagedCardList
        query={listings}
        renderItem={renderCard}
        ListHeaderComponent={header}
        skeleton={<OwnedListingSkeleton />}
        emptyState={emptyState}
        {...refreshProps}
      />
      {listingToDelete && (
        <DeleteListingSheet listing={listingToDelete} onClose={() => setListingToDelete(null)} />
      )}
    </>
  );
}
