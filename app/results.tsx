import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FeedPager } from '@/components/feed/FeedPager';
import { ListingList } from '@/components/listing/ListingList';
import { Scrim } from '@/components/playback/Scrim';
import { NoListingsState } from '@/components/search/NoListingsState';
import { ResultsHeader, type ResultView } from '@/components/search/ResultsHeader';
import { SortChip } from '@/components/search/SortChip';
import { Button } from '@/components/ui/Button';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ThemeView } from '@/components/ui/ThemeView';
import { FLOATING_SHADOW } from '@/constants/theme';
import { useListingFeed } from '@/hooks/listing/useListingFeed';
import { openTab } from '@/lib/navigation';
import type { ListingSort } from '@/lib/search/listingFilter';
import { useFilterStore } from '@/store/useFilterStore';

const HEADER_SCRIM_HEIGHT = 180;
const MAP_BUTTON_CLEARANCE = 76;

export default function ResultsScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [view, setView] = useState<ResultView>('list');
  const [sort, setSort] = useState<ListingSort>('newest');
  // Without the default sort this is the Feed tab's query, whose pages are cached for offline use.
  const params = { ...useFilterStore(), sort: sort === 'newest' ? undefined : sort };
  const query = useListingFeed(params);
  // A new key starts the new results at the top.
  const resultsKey = JSON.stringify(params);

  const sortChip = <SortChip value={sort} onChange={setSort} />;
  const header = <ResultsHeader view={view} onViewChange={setView} sortControl={sortChip} />;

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
        contentContainerStyle={{ padding: 16, paddingBottom: insets.bottom + MAP_BUTTON_CLEARANCE }}
      />
      {Boolean(query.data?.pages[0]?.results.length) && (
        <View
          className="absolute mb-4 self-center rounded-full"
          style={[FLOATING_SHADOW, { bottom: insets.bottom }]}
        >
          <Button
            size="medium"
            icon={MapIcon}
            label={t('search.showOnMap')}
            onPress={() => openTab('/map')}
          />
        </View>
      )}
    </View>
  );
}
