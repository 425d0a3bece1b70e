import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { User } from '@/types/api';

import { createPersistOptions } from './persistence';

interface AuthState {
  /** Persisted by the token storage adapter, never in AsyncStorage. */
  token: string | null;
  /** Persisted, so that an offline launch knows whose drafts and tabs to show. */
  user: User | null;
  /** The action that sent a guest to sign-in; it runs once sign-in completes. */
  pendingAction: (() => void) | null;
}

export const useAuthStore = create<AuthState>()(
  persist((): AuthState => ({ token: null, user: null, pendingAction: null }), {
    ...createPersistOptions<AuthState, Pick<AuthState, 'user'>>('auth', 1),
    partialize: ({ user }) => ({ user }),
  }),
);

/** Stores a newer copy of `user`, unless they have signed out since it was requested. */
export function replaceStoredUser(user: User): void {
  if (useAuthStore.getState().user?.id === user.id) useAuthStore.setState({ user });
}
