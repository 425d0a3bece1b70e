import { createSocketPushGateway } from '@/adapters/push-gateway/createSocketPushGateway';

/** The real socket gateway over a mock `presenter`, without the device token request. */
export function createFakePushGateway() {
  const presenter = {
    requestPermission: jest.fn(async () => {}),
    showNotification: jest.fn(async () => true),
    dismissNotification: jest.fn(async () => {}),
    dismissAllNotifications: jest.fn(async () => {}),
    onPress: jest.fn(() => () => {}),
  };
  const gateway = createSocketPushGateway('ios', presenter);
  return { ...gateway, register: jest.fn(async () => {}), presenter };
}
