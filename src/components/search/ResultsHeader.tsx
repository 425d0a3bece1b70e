import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useListingCount } from '@/hooks/search/useListingCount';
import { useFilterStore } from '@/store/useFilterStore';

import { FilterButton } from './FilterButton';
import { FilterChips } from './FilterChips';

const RESULT_VIEWS = ['list', 'feed'] as const;

export type ResultView = (typeof RESULT_VIEWS)[number];

interface ResultsHeaderProps {
  view: ResultView;
  onViewChange: (view: ResultView) => void;
  sortControl: ReactNode;
}

export function ResultsHeader({ view, onViewChange, sortControl }: ResultsHeaderProps) {
  const { t } = useTranslation();
  const matches = useListingCount(useFilterStore());
  const isOverVideo = view === 'feed';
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
          <SegmentedControl
            variant={isOverVideo ? 'overlay' : 'onCard'}
            label={t('search.view')}
            options={RESULT_VIEWS.map((value) => ({ value, label: t(`search.views.${value}`) }))}
            className="w-[33%]"
            value={view}
            onChange={onViewChange}
          />
          <FilterButton variant={isOverVideo ? 'overlay' : 'tint'} />
        </>
      }
      headerContent={<FilterChips leading={sortControl} className="pb-2" />}
    />
  );
}
