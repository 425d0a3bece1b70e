import { PagedCardList } from '@/components/ui/PagedCardList';
import type { PagedListProps } from '@/components/ui/PagedList';
import type { Listing } from '@/types/api';

import { ListingCard } from './ListingCard';
import { ListingCardSkeleton } from './ListingCardSkeleton';

function renderListingCard({ item }: { item: Listing }) {
  return <ListingCard listing={item} />;
}

export function ListingList(props: Omit<PagedListProps<Listing>, 'renderItem' | 'skeleton'>) {
  return (
    <PagedCardList renderItem={renderListingCard} skeleton={<ListingCardSkeleton />} {...props} />
  );
}
