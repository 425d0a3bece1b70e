import type { Unsubscribe } from '@/lib/subscriptions';
import type { PushNotification } from '@/types/api';

/** The device's notification tray. */
export interface NotificationPresenter {
  /** Asks for permission, unless the user has already answered. */
  requestPermission(): Promise<void>;
  /** Resolves to false if the user does not allow notifications. */
  showNotification(notification: PushNotification): Promise<boolean>;
  dismissNotification(collapseKey: string): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Calls `handler` with the `path` of each notification that the user taps. */
  onPress(handler: (path: string) => void): Unsubscribe;
}

export interface PushGateway extends Pick<
  NotificationPresenter,
  'requestPermission' | 'dismissNotification' | 'onPress'
> {
  /** Stores `token` as this device's push address for the signed-in user. */
  register(token: string): Promise<void>;
  /** Removes the notifications of a user who has signed out. */
  unregister(): Promise<void>;
  /** Calls `handler` with each notification, and shows those for which it returns `show`. */
  onReceive(handler: (notification: PushNotification) => 'show' | 'suppress'): Unsubscribe;
}
