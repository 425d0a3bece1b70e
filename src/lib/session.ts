import { useAuthStore } from '@/store/useAuthStore';
import { pickSettings, useSettingsStore } from '@/store/useSettingsStore';
import type { User } from '@/types/api';

import { queryClient } from './queryClient';

/** Signs `user` in and applies their settings, except those that they just chose as a guest. */
export function startSession(token: string, user: User): void {
  useSettingsStore.setState(({ unsavedSettings }) => ({
    ...pickSettings(user),
    ...unsavedSettings,
  }));
  useAuthStore.setState({ token, user });
  void queryClient.invalidateQueries();
}

/** Forgets the token, the user, and all data that was fetched for them. */
export function endSession(): void {
  useAuthStore.setState({ token: null, user: null, pendingAction: null });
  useSettingsStore.setState({ unsavedSettings: null });
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries();
}
