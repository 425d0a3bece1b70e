import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_COMPARED_LISTINGS, MIN_COMPARED_LISTINGS } from '@/lib/listing/comparison';
import { showToast } from '@/store/useToastStore';
import type { Listing } from '@/types/api';

interface ComparisonSelection {
  canCompare: boolean;
  /** Null outside the selection mode. */
  selectedIds: string[] | null;
  toggleSelectionMode: () => void;
  toggleListing: (listingId: string) => void;
}

export function useComparisonSelection(favourites: Listing[]): ComparisonSelection {
  const { t } = useTranslation();
  const [checkedIds, setCheckedIds] = useState<string[] | null>(null);
  const activeIds = favourites.filter(({ status }) => status === 'active').map(({ id }) => id);
  const canCompare = activeIds.length >= MIN_COMPARED_LISTINGS;
  // A refetch can reveal that a checked listing has been paused or removed.
  const selectedIds =
    canCompare && checkedIds ? checkedIds.filter((id) => activeIds.includes(id)) : null;

  function toggleListing(listingId: string): void {
    if (!selectedIds) return;
    if (selectedIds.includes(listingId)) {
      setCheckedIds(selectedIds.filter((id) => id !== listingId));
    } else if (selectedIds.length < MAX_COMPARED_LISTINGS) {
      setCheckedIds([...selectedIds, listingId]);
    } else {
      showToast({ message: t('favourites.compare.selectionLimit'), tone: 'error' });
    }
  }

  return {
    canCompare,
    selectedIds,
    toggleSelectionMode: () => setCheckedIds(selectedIds ? null : []),
    toggleListing,
  };
}
