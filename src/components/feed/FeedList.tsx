import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFeedPlayers } from '@/hooks/feed/useFeedPlayers';
import { useFeedPosition } from '@/hooks/feed/useFeedPosition';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useThemeColors } from '@/hooks/useThemeColors';
import { flattenPages, type PagedQueryResult, refetchFirstPage } from '@/lib/pagination';
import type { Listing } from '@/types/api';

import { FeedCell } from './FeedCell';
import { FeedFooter } from './FeedFooter';

const NEXT_PAGE_THRESHOLD_CARDS = 4;
/** Places the refresh spinner below the header that floats over the feed. */
const REFRESH_SPINNER_OFFSET = 56;

interface FeedListProps {
  query: PagedQueryResult<Listing>;
  pageHeight: number;
}

export function FeedList({ query, pageHeight }: FeedListProps) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const isScreenVisible = useIsScreenVisible();
  const listings = useMemo(() => flattenPages(query.data), [query.data]);
  const [isLoaded, setIsLoaded] = useState(false);
  const { listRef, activeIndex, onScroll } = useFeedPosition(listings, pageHeight);
  const { getPlayer, onVideoSettled } = useFeedPlayers(listings, activeIndex);
  const refreshProps = usePullToRefresh(() => refetchFirstPage(query));
  const { fetchNextPage, fetchStatus, hasNextPage, isError } = query;
  const isNearEnd = activeIndex >= listings.length - NEXT_PAGE_THRESHOLD_CARDS;
  const needsNextPage = isNearEnd && hasNextPage && fetchStatus === 'idle' && !isError;

  // Unlike onEndReached, this runs again when a refetch has cancelled the page request.
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  const footer = (
    <View
      testID="feed-footer"
      aria-hidden={activeIndex < listings.length}
      style={{ height: pageHeight }}
    >
      {/* Its skeleton would otherwise animate off screen, and render again on each swipe. */}
      {activeIndex >= listings.length - 1 && (
        <FeedFooter
          query={query}
          onBackToTop={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
        />
      )}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      testID="feed-list"
      data={listings}
      keyExtractor={(listing) => listing.id}
      renderItem={({ item, index }) => (
        <FeedCell
          listing={item}
          height={pageHeight}
          player={getPlayer(index)}
          isActive={isScreenVisible && index === activeIndex}
          isDeferred={Math.abs(index - activeIndex) > 1}
          onVideoSettled={onVideoSettled}
        />
      )}
      // Before the first cards are laid out, a footer would be the first page.
      ListFooterComponent={isLoaded ? footer : null}
      onLoad={() => setIsLoaded(true)}
      snapToInterval={pageHeight}
      disableIntervalMomentum
      decelerationRate="fast"
      showsVerticalScrollIndicator={false}
      drawDistance={pageHeight}
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={onScroll}
      scrollEventThrottle={16}
      refreshControl={
        <RefreshControl
          tintColor={colors.gold}
          progressViewOffset={insets.top + REFRESH_SPINNER_OFFSET}
          {...refreshProps}
        />
      }
    />
  );
}
