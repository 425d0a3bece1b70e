import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onSuccess` once a mutation's result has rendered. Use it to leave a screen: by then its
 * DiscardChangesGuard is off, and a user who has already left is not sent back a second time.
 */
export function useSuccessEffect<Data>(
  { data }: { data: Data | undefined },
  onSuccess: (data: Data) => void,
): void {
  const handleSuccess = useEffectEvent(onSuccess);

  useEffect(() => {
    if (data !== undefined) handleSuccess(data);
  }, [data]);
}
