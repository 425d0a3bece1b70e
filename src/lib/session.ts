import { useAuthStore } from '@/store/useAuthStore';
import type { User } from '@/types/api';

import { queryClient } from './queryClient';

export function startSession(token: string, user: User): void {
  useAuthStore.setState({ token, user });
  void queryClient.invalidateQueries();
}

/** Forgets the token, the user, and all data that was fetched for them. */
export function endSession(): void {
  useAuthStore.setState({ token: null, user: null, pendingAction: null });
  void queryClient.resetQueries();
}
