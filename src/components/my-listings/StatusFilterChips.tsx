import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useOwnerTotals } from '@/hooks/my-listings/useOwnedListings';
import { LISTED_STATUSES } from '@/lib/listing/ownedListingCache';

const STATUS_FILTERS = ['all', 'draft', ...LISTED_STATUSES] as const;

export type StatusFilter = (typeof STATUS_FILTERS)[number];

/** Statuses that most owners have nothing in. Their chips show only while they are of use. */
const TRANSIENT_FILTERS: StatusFilter[] = ['draft', 'processing'];

interface StatusFilterChipsProps {
  selectedFilter: StatusFilter;
  draftCount: number;
  onSelect: (filter: StatusFilter) => void;
}

export function StatusFilterChips({
  selectedFilter,
  draftCount,
  onSelect,
}: StatusFilterChipsProps) {
  const { t } = useTranslation();
  const { data: totals } = useOwnerTotals();
  const counts = {
    all: totals && totals.listingCount + draftCount,
    draft: draftCount,
    processing: totals?.processingCount,
    active: totals?.activeCount,
    paused: totals?.pausedCount,
  };
  const visibleFilters = STATUS_FILTERS.filter(
    (filter) => filter === selectedFilter || !TRANSIENT_FILTERS.includes(filter) || counts[filter],
  );

  if (counts.all === 0 && selectedFilter === 'all') return null;

  return (
    <ChipRow className="border-b border-border bg-card py-1.5">
      {visibleFilters.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={t(`myListings.filters.${filter}`)}
          count={counts[filter]}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ChipRow>
  );
}
