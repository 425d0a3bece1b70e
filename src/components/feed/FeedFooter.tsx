import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { loadNextPage, type PagedQueryResult } from '@/lib/pagination';
import type { Listing } from '@/types/api';

import { FeedSkeleton } from './FeedSkeleton';

interface FeedFooterProps {
  query: PagedQueryResult<Listing>;
  onBackToTop: () => void;
}

/** The page after the last loaded listing. */
export function FeedFooter({ query, onBackToTop }: FeedFooterProps) {
  const { t } = useTranslation();

  if (!query.hasNextPage) {
    return (
      <EmptyState
        icon={CheckCheck}
        title={t('feed.end.title')}
        hint={t('feed.end.hint')}
        action={{ label: t('feed.end.action'), variant: 'gold', onPress: onBackToTop }}
      />
    );
  }
  if (query.isPaused || (query.isError && !query.isFetching)) {
    return <ErrorState error={query.error} onRetry={() => loadNextPage(query)} />;
  }
  return <FeedSkeleton />;
}
