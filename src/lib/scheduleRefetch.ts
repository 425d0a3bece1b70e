import { hashKey, type QueryKey } from '@tanstack/react-query';

import { queryClient } from './queryClient';

export const BATCH_WINDOW_MS = 250;

const timersByKey = new Map<string, ReturnType<typeof setTimeout>>();

/** Refetches the queries under `queryKey` once for a burst of server events. */
export function scheduleRefetch(queryKey: QueryKey): void {
  const keyHash = hashKey(queryKey);
  if (timersByKey.has(keyHash)) return;

  const timer = setTimeout(async () => {
    timersByKey.delete(keyHash);
    // Invalidation alone keeps a query's first request, whose response may predate the event.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }, BATCH_WINDOW_MS);
  timersByKey.set(keyHash, timer);
}

export function cancelScheduledRefetches(): void {
  timersByKey.forEach((timer) => clearTimeout(timer));
  timersByKey.clear();
}
