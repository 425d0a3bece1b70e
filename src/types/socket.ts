import type { Message, PushNotification, ReadReceipt, Schemas } from './api';

/** The `data` of each frame that the app sends, by `type`. */
export interface ClientFrames {
  auth: Schemas['SocketAuthRequest'];
  'message:send': Schemas['MessageSendRequest'];
  'message:read': Schemas['MessageReadRequest'];
  'notification:ack': Schemas['NotificationAckRequest'];
}

/** The `data` of each frame that the server sends, by `type`. */
export interface ServerFrames {
  'auth:ok': object;
  heartbeat: object;
  'message:new': Message;
  'message:read': ReadReceipt;
  'notification:new': PushNotification;
  error: Schemas['SocketError'];
}
