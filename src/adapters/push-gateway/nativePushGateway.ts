import { Platform } from 'react-native';

import { createNotifeePresenter } from './createNotifeePresenter';
import { createSocketPushGateway } from './createSocketPushGateway';

export const nativePushGateway = createSocketPushGateway(
  Platform.OS === 'ios' ? 'ios' : 'android',
  createNotifeePresenter(),
);
