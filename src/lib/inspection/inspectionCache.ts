import type { InfiniteData } from '@tanstack/react-query';

import { flattenPages } from '@/lib/pagination';
import { queryClient } from '@/lib/queryClient';
import type { InspectionRequest, Page } from '@/types/api';

export const INSPECTION_KEYS = {
  all: ['inspections'],
  lists: ['inspections', 'list'],
  counts: ['inspections', 'counts'],
  details: ['inspections', 'detail'],
  openByListing: ['inspections', 'open'],
};

export function invalidateInspections(): void {
  void queryClient.invalidateQueries({ queryKey: INSPECTION_KEYS.all });
}

/** Shows the response of a write at once, and refetches the lists whose order it changes. */
export function cacheInspection(inspection: InspectionRequest): void {
  // A read that started before the write would overwrite it; invalidation restarts that read.
  invalidateInspections();
  queryClient.setQueryData([...INSPECTION_KEYS.details, inspection.id], inspection);
  queryClient.setQueryData<InspectionRequest | null>(
    [...INSPECTION_KEYS.openByListing, inspection.listingId, inspection.requesterId],
    inspection.isOpen ? inspection : null,
  );
}

export function findListedInspection(inspectionId: string): InspectionRequest | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<InspectionRequest>>>({
      queryKey: INSPECTION_KEYS.lists,
      predicate: (query) => !query.state.isInvalidated,
    })
    .flatMap(([, data]) => flattenPages(data))
    .find((inspection) => inspection.id === inspectionId);
}
