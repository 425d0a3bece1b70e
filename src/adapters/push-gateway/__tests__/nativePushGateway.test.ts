import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';

import { buildNotification, THREAD_PATH } from '@/testing/chatBuilders';
import { mockRoute } from '@/testing/fakeApi';

import { createNotifeePresenter } from '../createNotifeePresenter';
import { nativePushGateway } from '../nativePushGateway';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const PRESSED_DETAIL = { notification: { data: { path: THREAD_PATH } } };

let presenter;

beforeEach(() => {
  AppState.currentState = 'active';
  presenter = createNotifeePresenter();
});

it('registers the token with the platform', async () => {
  const handler = mockRoute('PUT /me/device-token');

  await nativePushGateway.register('installation');

  expect(handler.mock.lastCall[0].body).toEqual({ token: 'installation', platform: Platform.OS });
});

it('shows a pressable notification that replaces the previous one of its conversation', async () => {
  const notification = buildNotification();

  expect(await presenter.showNotification(notification)).toBe(true);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: notification.collapseKey,
    data: { path: THREAD_PATH },
    android: {
      channelId: notifee.createChannel.mock.lastCall[0].id,
      pressAction: { id: 'default' },
    },
  });
});

it('keeps markup in a message as text', async () => {
  await presenter.showNotification(buildNotification({ body: '<b>a & b' }));

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
    Platform.select({ ios: '<b>a & b', android: '&lt;b>a &amp; b' }),
  );
});

it('asks for permission once for each launch', async () => {
  await presenter.requestPermission();
  await presenter.showNotification(buildNotification());

  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

it('does not ask for permission in the background', async () => {
  AppState.currentState = 'background';

  await presenter.showNotification(buildNotification());

  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

it('shows nothing without permission', async () => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  expect(await presenter.showNotification(buildNotification())).toBe(false);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports only presses from %s',
  async (method) => {
    const handler = jest.fn();
    presenter.onPress(handler);
    const [emitEvent] = notifee[method].mock.lastCall;

    await emitEvent({ type: EventType.DISMISSED, detail: PRESSED_DETAIL });
    await emitEvent({ type: EventType.PRESS, detail: PRESSED_DETAIL });

    expect(handler.mock.calls).toEqual([[THREAD_PATH]]);
  },
);

it('reports the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce(PRESSED_DETAIL);

  expect(await new Promise((resolve) => presenter.onPress(resolve))).toBe(THREAD_PATH);
});
