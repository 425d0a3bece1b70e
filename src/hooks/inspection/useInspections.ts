import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useSignedInUser } from '@/hooks/useSignedInUser';
import { findListedInspection, INSPECTION_KEYS } from '@/lib/inspection/inspectionCache';
import { createCursorOptions, type PagedQueryResult } from '@/lib/pagination';
import {
  fetchInspection,
  fetchInspectionCounts,
  fetchInspections,
  fetchOpenInspection,
} from '@/services/inspections';
import type { InspectionRequest, InspectionStatus } from '@/types/api';

const DESK_POLL_INTERVAL_MS = 30_000;

function useIsCoordinator(): boolean {
  return useSignedInUser()?.role === 'coordinator';
}

/** A coordinator gets no push for a colleague's step, so a focused Desk screen also polls. */
function useDeskPollInterval(): number | false {
  const isFocused = useIsFocused();
  const isCoordinator = useIsCoordinator();
  return isFocused && isCoordinator && DESK_POLL_INTERVAL_MS;
}

export function useInspection(inspectionId: string): UseQueryResult<InspectionRequest> {
  return useQuery({
    queryKey: [...INSPECTION_KEYS.details, inspectionId],
    queryFn: () => fetchInspection(inspectionId),
    placeholderData: () => findListedInspection(inspectionId),
    refetchInterval: useDeskPollInterval(),
    staleTime: 0,
  });
}

/** The signed-in user's open request for a listing, or null. */
export function useOpenInspection(listingId: string): UseQueryResult<InspectionRequest | null> {
  const user = useSignedInUser();
  return useQuery({
    queryKey: [...INSPECTION_KEYS.openByListing, listingId, user?.id],
    queryFn: () => fetchOpenInspection(listingId),
    enabled: user !== null,
  });
}

export function useOwnInspections(): PagedQueryResult<InspectionRequest> {
  return useInfiniteQuery({
    queryKey: [...INSPECTION_KEYS.lists, 'own'],
    ...createCursorOptions((cursor) => fetchInspections({ cursor })),
  });
}

export function useInspectionQueue(status: InspectionStatus): PagedQueryResult<InspectionRequest> {
  return useInfiniteQuery({
    queryKey: [...INSPECTION_KEYS.lists, status],
    ...createCursorOptions((cursor) => fetchInspections({ scope: 'all', status, cursor })),
    refetchInterval: useDeskPollInterval(),
  });
}

/** The number of requests in each open status. Only a coordinator has data. */
export function useInspectionCounts({ isPolled = true } = {}): UseQueryResult<
  Partial<Record<InspectionStatus, number>>
> {
  const pollInterval = useDeskPollInterval();
  return useQuery({
    queryKey: INSPECTION_KEYS.counts,
    queryFn: fetchInspectionCounts,
    enabled: useIsCoordinator(),
    refetchInterval: isPolled && pollInterval,
  });
}
