import { formatMessagePreview } from '@/lib/chat/messageLinks';
import { sendFrame, subscribeToFrames } from '@/lib/socket/appSocket';
import { saveDeviceToken } from '@/services/deviceTokens';
import type { Schemas } from '@/types/api';

import type { NotificationPresenter, PushGateway } from './PushGateway';

/** A gateway that receives notifications over the app's socket and hands them to `presenter`. */
export function createSocketPushGateway(
  platform: Schemas['DevicePlatform'],
  presenter: NotificationPresenter,
): PushGateway {
  return {
    register: (token) => saveDeviceToken({ token, platform }),
    // The server deletes the device token together with the bearer token.
    unregister: presenter.dismissAllNotifications,
    onReceive: (handler) =>
      subscribeToFrames('notification:new', async (payload) => {
        const notification = { ...payload, body: formatMessagePreview(payload.body) };
        const isDelivered =
          handler(notification) === 'suppress' || (await presenter.showNotification(notification));
        // Without an acknowledgement, the server falls back to email or SMS.
        if (isDelivered) sendFrame('notification:ack', { id: notification.id });
      }),
    requestPermission: presenter.requestPermission,
    dismissNotification: presenter.dismissNotification,
    onPress: presenter.onPress,
  };
}
