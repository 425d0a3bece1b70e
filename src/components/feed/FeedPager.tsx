import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { ThemeView } from '@/components/ui/ThemeView';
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

  return (
    <ThemeView colorScheme="dark" className="flex-1 bg-navy" style={{ paddingBottom: inset }}>
      <QueryView query={query} skeleton={<FeedSkeleton />}>
        {({ pages }) => (pages[0]?.results.length ? <FeedList query={query} /> : emptyState)}
      </QueryView>
    </ThemeView>
  );
}
