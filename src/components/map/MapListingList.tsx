import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { Spinner } from '@/components/ui/Spinner';
import { flattenPages, loadNextPage, type PagedQueryResult } from '@/lib/pagination';

import { type MapListing, MapListingRow, MapListingRowSkeleton } from './MapListingRow';
import { MapSheetError } from './MapSheetError';

interface MapListingListProps {
  query: PagedQueryResult<MapListing>;
  emptyState: ReactNode;
}

function renderRow({ item }: { item: MapListing }) {
  return <MapListingRow listing={item} />;
}

/** The paged content of a MapSheet. Scrolling it expands the sheet first. */
export function MapListingList({ query, emptyState }: MapListingListProps) {
  const listings = flattenPages(query.data);

  if (!query.data) {
    const hasFailed = query.isError || query.isPaused;
    return hasFailed ? <MapSheetError query={query} /> : <MapListingRowSkeleton rowCount={3} />;
  }
  if (listings.length === 0) return emptyState;

  return (
    <BottomSheetFlatList
      data={listings}
      renderItem={renderRow}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={0.5}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner className="py-4" /> : null}
    />
  );
}
