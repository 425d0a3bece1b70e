import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useListingCount } from '@/hooks/search/useListingCount';
import type { ListingSort } from '@/lib/search/listingFilter';
import { useFilterStore } from '@/store/useFilterStore';

import { FilterButton } from './FilterButton';
import { FilterChips } from './FilterChips';
import { SortChip } from './SortChip';

interface ResultsHeaderProps {
  sort: ListingSort;
  onSortChange: (sort: ListingSort) => void;
  isOverVideo: boolean;
  onShowList: () => void;
}

export function ResultsHeader({ sort, onSortChange, isOverVideo, onShowList }: ResultsHeaderProps) {
  const { t } = useTranslation();
  const matches = useListingCount(useFilterStore());
  const countLabel = matches?.isCapped
    ? t('search.cappedResultCount', { value: matches.listingCount })
    : matches && t('search.resultCount', { count: matches.listingCount });

  return (
    <ScreenHeader
      variant={isOverVideo ? 'overlay' : 'card'}
      title={t('search.results')}
      subtitle={countLabel}
      actions={
        <>
          {isOverVideo && (
            <IconButton
              icon={List}
              variant="overlay"
              label={t('search.views.list')}
              onPress={onShowList}
            />
          )}
          <FilterButton variant={isOverVideo ? 'overlay' : 'tint'} />
        </>
      }
      headerContent={
        <FilterChips leading={<SortChip value={sort} onChange={onSortChange} />} className="pb-2" />
      }
    />
  );
}
