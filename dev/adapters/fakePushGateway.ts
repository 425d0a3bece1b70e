import { createSocketPushGateway } from '@/adapters/push-gateway/createSocketPushGateway';

import { showSystemBanner } from '../showSystemBanner';

const pressHandlers = new Set<(path: string) => void>();
const dismissalsByCollapseKey = new Map<string, () => void>();

/** Receives the same events as the phone's gateway, and shows each as a banner. */
export const fakePushGateway = createSocketPushGateway('android', {
  requestPermission: async () => {},
  showNotification: async ({ title, body, path, collapseKey }) => {
    const onPress = (): void => pressHandlers.forEach((handler) => handler(path));
    dismissalsByCollapseKey.set(collapseKey, showSystemBanner({ title, body, onPress }));
    return true;
  },
  dismissNotification: async (collapseKey) => dismissalsByCollapseKey.get(collapseKey)?.(),
  dismissAllNotifications: async () => dismissalsByCollapseKey.forEach((dismiss) => dismiss()),
  onPress: (handler) => {
    pressHandlers.add(handler);
    return () => pressHandlers.delete(handler);
  },
});
