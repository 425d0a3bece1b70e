import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

const OFFLINE_POLL_INTERVAL_MS = 3_000;

/**
 * On Android, NetInfo also reports the system's own result, which is false on a network that reaches
 * the API but not Google. It does not report its next successful check, so this function does.
 */
async function applyHealthResponse({ status }: Response): Promise<boolean> {
  const isReachable = status === 204;
  onlineManager.setOnline(isReachable);
  return isReachable;
}

/** Tells TanStack Query whether the API is reachable and whether the app is in the foreground. */
export function monitorConnectivity(healthUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityTest: applyHealthResponse,
    reachabilityShortTimeout: OFFLINE_POLL_INTERVAL_MS,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isInternetReachable }) => {
    // Null means that a check is in progress, so the previous state stands.
    if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
  });
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

/** Checks reachability at once, instead of at the next poll. */
export function recheckConnectivity(): void {
  if (onlineManager.isOnline()) void NetInfo.refresh();
}
