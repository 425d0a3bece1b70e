import { useMutation } from '@tanstack/react-query';

import { endSession } from '@/lib/session';
import { revokeToken } from '@/services/auth';
import { useAuthStore } from '@/store/useAuthStore';

/** Ends the session at once, even offline. The revocation waits for a connection. */
export function useSignOut(): () => void {
  const { mutate } = useMutation({
    mutationFn: revokeToken,
    networkMode: 'online',
    meta: { isErrorHandled: () => true },
  });

  return () => {
    const { token } = useAuthStore.getState();
    endSession();
    if (token) mutate(token);
  };
}
