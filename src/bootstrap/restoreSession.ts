import type { TokenStorage } from '@/adapters/token-storage/TokenStorage';
import { loadInstallation } from '@/lib/installation';
import { fetchCurrentUser } from '@/services/users';
import { useAuthStore } from '@/store/useAuthStore';

async function refreshUser(token: string): Promise<void> {
  // Without a connection, the stored user stands until the next launch.
  const user = await fetchCurrentUser().catch(() => null);
  if (user && useAuthStore.getState().token === token) useAuthStore.setState({ user });
}

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const { isFirstLaunch } = await loadInstallation();
  // The iOS keychain outlives an uninstallation, so a first launch can find a previous token.
  if (isFirstLaunch) await tokenStorage.deleteToken();

  const [token] = await Promise.all([
    // An unreadable keystore must not leave the stored user signed in without a token.
    tokenStorage.loadToken().catch(() => null),
    useAuthStore.persist.rehydrate(),
  ]);
  if (!token) {
    useAuthStore.setState({ user: null });
    return;
  }

  useAuthStore.setState({ token });
  const userRefresh = refreshUser(token);
  if (!useAuthStore.getState().user) await userRefresh;
}

/** Mirrors the session's token into `tokenStorage` until the returned function is called. */
export function persistToken(tokenStorage: TokenStorage): () => void {
  return useAuthStore.subscribe(({ token }, previous) => {
    if (token === previous.token) return;
    void (token ? tokenStorage.saveToken(token) : tokenStorage.deleteToken());
  });
}
