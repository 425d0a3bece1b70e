import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type PositionResult, requestPosition } from '@/lib/map/location';

/** Requests the position each time `isEnabled` becomes true. */
export function useDevicePosition(isEnabled: boolean): UseQueryResult<PositionResult> {
  return useQuery({
    // With the flag in the key, disabling the query discards its result.
    queryKey: ['position', isEnabled],
    queryFn: requestPosition,
    enabled: isEnabled,
    staleTime: 0,
    gcTime: 0,
    networkMode: 'always',
    // Returning from the system settings checks again. After a denial that would reopen the dialog.
    refetchOnWindowFocus: ({ state }) =>
      state.data?.status === 'blocked' || state.data?.status === 'servicesDisabled',
  });
}
