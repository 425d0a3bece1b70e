import { FeedHeader } from '@/components/feed/FeedHeader';
import { FeedPager } from '@/components/feed/FeedPager';
import { NoListingsState } from '@/components/search/NoListingsState';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { ThemeView } from '@/components/ui/ThemeView';
import { useListingFeed } from '@/hooks/listing/useListingFeed';
import { useFilterStore } from '@/store/useFilterStore';

export default function FeedScreen() {
  const filter = useFilterStore();
  const query = useListingFeed(filter);

  return (
    <ThemeView colorScheme="dark" className="flex-1">
      <FocusedStatusBar isOverDarkContent />
      {/* The key starts each filter at its first listing. */}
      <FeedPager key={JSON.stringify(filter)} query={query} emptyState={<NoListingsState />} />
      <FeedHeader />
    </ThemeView>
  );
}
