import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { NextPageStatus } from '@/components/ui/NextPageStatus';
import { flattenPages, loadNextPage, type PagedQueryResult } from '@/lib/pagination';

import { type MapListing, MapListingRow, MapListingRowSkeleton } from './MapListingRow';
import { MapSheetError } from './MapSheetError';

const INITIAL_ROW_COUNT = 4;
/** The default of 21 would keep about 120 rows and their photos mounted. */
const MOUNTED_SCREEN_COUNT = 5;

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
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={MOUNTED_SCREEN_COUNT}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={0.5}
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  );
}
