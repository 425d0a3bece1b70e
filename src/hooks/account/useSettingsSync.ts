import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useAuthStore } from '@/store/useAuthStore';
import { useSettingsStore } from '@/store/useSettingsStore';

import { useUpdateUser } from './useAccountMutations';

/** Saves changed settings to the account. A failure is retried on reconnection or launch. */
export function useSettingsSync(): void {
  const isOnline = useIsOnline();
  const isSignedIn = useAuthStore((auth) => auth.user !== null);
  const unsavedSettings = useSettingsStore((settings) => settings.unsavedSettings);
  const { mutate } = useUpdateUser({ isSilent: true });

  useEffect(() => {
    if (!isOnline || !isSignedIn || !unsavedSettings) return;
    // Only the latest call's onSuccess runs, so a newer change is never marked as saved.
    mutate(unsavedSettings, {
      onSuccess: () => useSettingsStore.setState({ unsavedSettings: null }),
    });
  }, [isOnline, isSignedIn, unsavedSettings, mutate]);
}
