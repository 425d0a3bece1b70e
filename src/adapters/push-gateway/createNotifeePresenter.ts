import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';

import { THEME_COLORS } from '@/constants/theme';
import { i18n } from '@/i18n';
import type { PushNotification } from '@/types/api';

import type { NotificationPresenter } from './PushGateway';

/** Android lets the user silence each channel separately. */
const CHANNEL_IDS = {
  message: 'messages',
  listing_active: 'listings',
  listing_media_failed: 'listings',
  inspection_updated: 'inspections',
  inspection_desk: 'inspections',
} as const satisfies Record<PushNotification['kind'], string>;

/** Call it once, at start-up: Notifee needs its background handler before the app renders. */
export function createNotifeePresenter(): NotificationPresenter {
  let permissionRequest: Promise<unknown> | undefined;
  let pressHandler: ((path: string) => void) | undefined;

  async function requestPermission(): Promise<void> {
    permissionRequest ??= notifee.requestPermission();
    await permissionRequest;
  }

  function reportPress(notification?: Notification): void {
    const path = notification?.data?.path;
    if (typeof path === 'string') pressHandler?.(path);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onBackgroundEvent(handleEvent);

  return {
    requestPermission,
    async showNotification(notification) {
      // The system can show its permission prompt only over the foreground app.
      if (AppState.currentState === 'active') await requestPermission();
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return false;
      await displayNotification(notification);
      return true;
    },
    dismissNotification: (collapseKey) => notifee.cancelDisplayedNotification(collapseKey),
    dismissAllNotifications: () => notifee.cancelDisplayedNotifications(),
    onPress(handler) {
      pressHandler = handler;
      void notifee.getInitialNotification().then((launch) => reportPress(launch?.notification));
      const unsubscribe = notifee.onForegroundEvent(handleEvent);
      return () => {
        pressHandler = undefined;
        unsubscribe();
      };
    },
  };
}

async function displayNotification(notification: PushNotification): Promise<void> {
  const channelId = CHANNEL_IDS[notification.kind];
  await notifee.createChannel({
    id: channelId,
    name: i18n.t(`chat.notificationChannels.${channelId}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: notification.collapseKey,
    title: escapeText(notification.title),
    body: escapeText(notification.body),
    data: { path: notification.path },
    android: {
      channelId,
      smallIcon: 'notification_icon',
      color: THEME_COLORS.light.gold,
      pressAction: { id: 'default' },
      timestamp: Date.parse(notification.createdAt),
      showTimestamp: true,
    },
    ios: { sound: 'default', threadId: channelId },
  });
}

/** On Android, Notifee parses the title and body as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}
