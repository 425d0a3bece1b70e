import { useQuery } from '@tanstack/react-query';

import { updateCachedListing } from '@/lib/listing/listingCache';
import { applyListingChange } from '@/lib/listing/ownedListingCache';
import { fetchListing } from '@/services/listings';
import type { Listing } from '@/types/api';

const POLL_INTERVAL_MS = 3_000;
const POLL_INTERVAL_AFTER_ERROR_MS = 30_000;

/** False once only failed media is left, since that waits for the owner. */
function isChangeExpected({ status, media }: Listing): boolean {
  if (media.some(({ state }) => state === 'uploading')) return true;
  return status === 'processing' && media.every(({ state }) => state === 'ready');
}

/** Keeps the cached copies of `listing` current while the server processes its media. */
export function useProcessingPoll(listing: Listing): void {
  const { id, status } = listing;

  useQuery({
    queryKey: ['processingPoll', id, status],
    queryFn: async () => {
      const latest = await fetchListing(id);
      if (latest.status === status) updateCachedListing(id, () => latest);
      else applyListingChange(latest);
      return latest.status;
    },
    enabled: isChangeExpected(listing),
    refetchInterval: ({ state }) => (state.error ? POLL_INTERVAL_AFTER_ERROR_MS : POLL_INTERVAL_MS),
  });
}
