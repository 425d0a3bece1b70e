import { useState } from 'react';

import { requireOnline } from '@/lib/guards';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** List props whose spinner shows for a pull only, not for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);

  function refreshList(): void {
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh: () => requireOnline(refreshList) };
}
