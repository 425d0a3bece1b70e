import { useMutation } from '@tanstack/react-query';

import { openDialer } from '@/lib/externalApps';
import { requireOnline } from '@/lib/guards';
import { fetchListingPhone } from '@/services/listings';

interface CallControls {
  callAdvertiser: (listingId: string) => void;
  isCallPending: boolean;
}

/** The number is in no listing payload, so each call requests it and hands it to the dialer. */
export function useCallAdvertiser(): CallControls {
  const { mutate, isPending } = useMutation({
    mutationFn: fetchListingPhone,
    onSuccess: (phone) => void openDialer(phone),
  });

  return {
    callAdvertiser: (listingId) => requireOnline(() => mutate(listingId)),
    isCallPending: isPending,
  };
}
