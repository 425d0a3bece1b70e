import { useMutation } from '@tanstack/react-query';

import { openDialer } from '@/lib/externalApps';
import { requireOnline } from '@/lib/guards';
import { fetchListingPhone } from '@/services/listings';

/** The number is in no listing payload, so each call requests it and hands it to the dialer. */
export function useCallAdvertiser(): (listingId: string) => void {
  const { mutate } = useMutation({ mutationFn: fetchListingPhone, onSuccess: openDialer });
  return (listingId) => requireOnline(() => mutate(listingId));
}
