import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import {
  flattenPages,
  loadNextPage,
  type PagedQueryResult,
  refetchFirstPage,
} from '@/lib/pagination';

import { NextPageStatus } from './NextPageStatus';
import { QueryView } from './QueryView';

export interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQueryResult<Item>;
  skeleton: ReactNode;
  /** Replaces the list while it has no items. With null, the list and its header stay. */
  emptyState: ReactNode;
}

/** A list with every query state, pull to refresh, and paging. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton,
  emptyState,
  ...listProps
}: PagedListProps<Item>) {
  const items = useMemo(() => flattenPages(query.data), [query.data]);
  const refreshProps = usePullToRefresh(() => refetchFirstPage(query));

  return (
    <QueryView query={query} skeleton={skeleton}>
      {() =>
        items.length === 0 && emptyState ? (
          emptyState
        ) : (
          <FlashList
            data={items}
            keyExtractor={(item) => item.id}
            // Anchoring would leave a new first item above the visible area.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => loadNextPage(query)}
            onEndReachedThreshold={1.5}
            ListFooterComponent={<NextPageStatus query={query} />}
            {...refreshProps}
            {...listProps}
          />
        )
      }
    </QueryView>
  );
}
