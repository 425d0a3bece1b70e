import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';

import { i18n } from '@/i18n';
import { useAuthStore } from '@/store/useAuthStore';
import { showToast } from '@/store/useToastStore';

/** Runs `action` now for a signed-in user, or after sign-in for a guest. */
export function requireSignIn(action: () => void): void {
  if (useAuthStore.getState().user) action();
  else openSignIn(action);
}

export function openSignIn(pendingAction: (() => void) | null = null): void {
  useAuthStore.setState({ pendingAction });
  router.navigate('/sign-in');
}

/** Runs `action`, or answers "You're offline". */
export function requireOnline(action: () => void): void {
  if (onlineManager.isOnline()) action();
  else showToast({ message: i18n.t('common.offline'), tone: 'offline' });
}
