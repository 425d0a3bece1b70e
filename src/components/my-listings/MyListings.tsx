import { useState } from 'react';

import { DraftCard } from '@/components/listing-form/DraftCard';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useDrafts } from '@/hooks/listing-form/useDrafts';

import { NoListingsState } from './NoListingsState';
import { OwnedListingList } from './OwnedListingList';
import { type StatusFilter, StatusFilterChips } from './StatusFilterChips';

export function MyListings() {
  const [filter, setFilter] = useState<StatusFilter>('all');
  const drafts = useDrafts();
  const hasDrafts = drafts.length > 0;
  const draftCards = drafts.map((draft) => <DraftCard key={draft.listingId} draft={draft} />);
  const emptyState = <NoListingsState filter={filter} onShowAll={() => setFilter('all')} />;

  function renderList() {
    if (filter === 'draft') return hasDrafts ? <ScrollBody>{draftCards}</ScrollBody> : emptyState;
    return (
      <OwnedListingList
        key={filter}
        status={filter === 'all' ? undefined : filter}
        draftCards={filter === 'all' ? draftCards : []}
        emptyState={emptyState}
      />
    );
  }

  return (
    <>
      <StatusFilterChips selectedFilter={filter} draftCount={drafts.length} onSelect={setFilter} />
      {renderList()}
    </>
  );
}
