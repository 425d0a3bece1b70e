import { focusManager, useMutation } from '@tanstack/react-query';
import { type Href, router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { getInstallationId } from '@/lib/installation';
import { useAuthStore } from '@/store/useAuthStore';
import type { PushNotification } from '@/types/api';

/** Registers the signed-in device, shows its notifications, and opens the screen of a tapped one. */
export function usePushNotifications(): void {
  const { pushGateway } = useAdapters();
  const token = useAuthStore((auth) => auth.token);
  const pathname = usePathname();
  const { mutate: registerDevice } = useMutation({
    mutationFn: () => pushGateway.register(getInstallationId()),
    networkMode: 'online',
    retry: 3,
    meta: { isErrorHandled: () => true },
  });

  const isThreadOpen = useEffectEvent(
    ({ kind, path }: PushNotification) =>
      kind === 'message' && path === pathname && focusManager.isFocused(),
  );

  useEffect(() => {
    if (!token) return;
    registerDevice();
    return () => {
      // Android also unmounts the app when its activity closes, which must keep the notifications.
      if (useAuthStore.getState().token !== token) void pushGateway.unregister();
    };
  }, [pushGateway, registerDevice, token]);

  useEffect(
    () =>
      pushGateway.onReceive((notification) => (isThreadOpen(notification) ? 'suppress' : 'show')),
    [pushGateway],
  );

  useEffect(() => pushGateway.onPress((path) => router.navigate(path as Href)), [pushGateway]);
}
