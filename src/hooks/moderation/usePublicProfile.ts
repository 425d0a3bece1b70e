import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchPublicProfile } from '@/services/moderation';
import type { PublicProfile } from '@/types/api';

export function usePublicProfile(
  userId: string,
  { enabled = true } = {},
): UseQueryResult<PublicProfile> {
  return useQuery({
    queryKey: ['users', userId],
    queryFn: () => fetchPublicProfile(userId),
    enabled,
  });
}
