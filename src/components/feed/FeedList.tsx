import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFeedPlayers } from '@/hooks/useFeedPlayers';
import { useFeedPosition } from '@/hooks/useFeedPosition';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useThemeColors } from '@/hooks/useThemeColors';
import { flattenPages, loadNextPage, type PagedQueryResult } from '@/lib/pagination';
import type { Listing } from '@/types/api';

import { FeedCard } from './FeedCard';
import { FeedFooter } from './FeedFooter';

const NEXT_PAGE_THRESHOLD_CARDS = 4;
/** Places the refresh spinner below the header that floats over the feed. */
const REFRESH_SPINNER_OFFSET = 56;

export function FeedList({ query }: { query: PagedQueryResult<Listing> }) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const isScreenVisible = useIsScreenVisible();
  const listings = useMemo(() => flattenPages(query.data), [query.data]);
  const { size, onLayout } = useLayoutSize();
  const { listRef, activeIndex, onScroll } = useFeedPosition(listings, size.height);
  const { getPlayer, onVideoSettled } = useFeedPlayers(listings, activeIndex);
  const refreshProps = usePullToRefresh(query.refetch);

  return (
    <View className="flex-1" onLayout={onLayout}>
      <FlashList
        ref={listRef}
        testID="feed-list"
        data={listings}
        keyExtractor={(listing) => listing.id}
        renderItem={({ item, index }) => (
          <FeedCard
            listing={item}
            height={size.height}
            player={getPlayer(index)}
            isActive={isScreenVisible && index === activeIndex}
            onVideoSettled={onVideoSettled}
          />
        )}
        ListFooterComponent={
          <View
            testID="feed-page"
            aria-hidden={activeIndex < listings.length}
            style={{ height: size.height }}
          >
            <FeedFooter
              query={query}
              onBackToTop={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
            />
          </View>
        }
        snapToInterval={size.height}
        disableIntervalMomentum
        decelerationRate="fast"
        showsVerticalScrollIndicator={false}
        drawDistance={size.height}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={onScroll}
        scrollEventThrottle={16}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={NEXT_PAGE_THRESHOLD_CARDS}
        refreshControl={
          <RefreshControl
            tintColor={colors.gold}
            progressViewOffset={insets.top + REFRESH_SPINNER_OFFSET}
            {...refreshProps}
          />
        }
      />
    </View>
  );
}
