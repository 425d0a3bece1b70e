import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FeedPager } from '@/components/feed/FeedPager';
import { ListingList } from '@/components/listing/ListingList';
import { Scrim } from '@/components/playback/Scrim';
import { NoListingsState } from '@/components/search/NoListingsState';
import { ResultsHeader } from '@/components/search/ResultsHeader';
import { RESULT_VIEW_BAR_CLEARANCE, ResultViewBar } from '@/components/search/ResultViewBar';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ThemeView } from '@/components/ui/ThemeView';
import { useListingFeed } from '@/hooks/listing/useListingFeed';
import type { ListingSort } from '@/lib/search/listingFilter';
import { useFilterStore } from '@/store/useFilterStore';

const HEADER_SCRIM_HEIGHT = 180;

export default function ResultsScreen() {
  const insets = useSafeAreaInsets();
  const [view, setView] = useState<'list' | 'feed'>('list');
  const [sort, setSort] = useState<ListingSort>('newest');
  // Without the default sort this is the Feed tab's query, whose pages are cached for offline use.
  const params = { ...useFilterStore(), sort: sort === 'newest' ? undefined : sort };
  const query = useListingFeed(params);
  // A new key starts the new results at the top.
  const resultsKey = JSON.stringify(params);

  const header = (
    <ResultsHeader
      sort={sort}
      onSortChange={setSort}
      isOverVideo={view === 'feed'}
      onShowList={() => setView('list')}
    />
  );

  if (view === 'feed') {
    return (
      <ThemeView colorScheme="dark" className="flex-1">
        <FeedPager key={resultsKey} query={query} emptyState={<NoListingsState />} />
        <Scrim edge="top" height={insets.top + HEADER_SCRIM_HEIGHT} />
        <View className="absolute inset-x-0 top-0">
          {header}
          <OfflineBanner className="self-center rounded-full" />
        </View>
      </ThemeView>
    );
  }

  return (
    <View className="flex-1 bg-page">
      {header}
      <OfflineBanner />
      <ListingList
        key={resultsKey}
        query={query}
        emptyState={<NoListingsState />}
        contentContainerStyle={{
          padding: 16,
          paddingBottom: insets.bottom + RESULT_VIEW_BAR_CLEARANCE,
        }}
      />
      {Boolean(query.data?.pages[0]?.results.length) && (
        <ResultViewBar onShowFeed={() => setView('feed')} />
      )}
    </View>
  );
}
