import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryView } from '@/components/ui/QueryView';
import { ThemeView } from '@/components/ui/ThemeView';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useScreenBottom } from '@/hooks/useScreenBottom';
import type { PagedQueryResult } from '@/lib/pagination';
import type { Listing } from '@/types/api';

import { FeedList } from './FeedList';
import { FeedSkeleton } from './FeedSkeleton';

interface FeedPagerProps {
  query: PagedQueryResult<Listing>;
  emptyState: ReactNode;
}

/** The vertical video feed with every query state. It fills its parent and is always dark. */
export function FeedPager({ query, emptyState }: FeedPagerProps) {
  const { inset } = useScreenBottom();
  const { size, onLayout } = useLayoutSize();
  const hasListings = Boolean(query.data?.pages[0]?.results.length);

  return (
    <ThemeView colorScheme="dark" className="flex-1 bg-navy" style={{ paddingBottom: inset }}>
      {/* The other states stay clear of the header that floats over the pager. */}
      <View className={clsx('flex-1', !hasListings && 'pt-28')} onLayout={onLayout}>
        <QueryView query={query} skeleton={<FeedSkeleton />}>
          {() =>
            hasListings ? (
              // The list caches the heights of unmounted cards, so a new height needs a new list.
              <FeedList key={size.height} query={query} pageHeight={size.height} />
            ) : (
              emptyState
            )
          }
        </QueryView>
      </View>
    </ThemeView>
  );
}
