import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { getInstallationId } from '@/lib/installation';
import { endSession } from '@/lib/session';
import { buildPage } from '@/testing/builders';
import { buildNotification, THREAD_PATH } from '@/testing/chatBuilders';
import { mockRoute } from '@/testing/fakeApi';
import { getSentData, receiveFrame } from '@/testing/fakeWebSocket';
import { renderChat } from '@/testing/renderChat';
import { advanceTime } from '@/testing/timers';

const notification = buildNotification();

afterEach(() => act(() => focusManager.setFocused(undefined)));

it('registers the installation id of a signed-in device', async () => {
  const { pushGateway } = await renderChat({ path: '/messages' });

  expect(pushGateway.register.mock.calls).toEqual([[getInstallationId()]]);
});

it('shows and acknowledges a notification', async () => {
  const { presenter } = await renderChat({ path: '/messages' });

  await receiveFrame('notification:new', notification);

  expect(presenter.showNotification).toHaveBeenCalledWith(notification);
  expect(getSentData('notification:ack')).toEqual([{ id: notification.id }]);
});

it('keeps the digit groups of a phone number in order in an Arabic body', async () => {
  const { presenter } = await renderChat({ path: '/messages' });

  await receiveFrame('notification:new', { ...notification, body: 'رقمي 050 123 4567' });

  expect(presenter.showNotification.mock.lastCall[0].body).toBe(
    'رقمي \u2066050\u00A0123\u00A04567\u2069',
  );
});

it('leaves a notification unacknowledged when it may not be shown', async () => {
  const { presenter } = await renderChat({ path: '/messages' });
  presenter.showNotification.mockResolvedValue(false);

  await receiveFrame('notification:new', notification);

  expect(getSentData('notification:ack')).toEqual([]);
});

it('shows none for the open thread', async () => {
  const { presenter } = await renderChat();

  await receiveFrame('notification:new', notification);

  expect(presenter.showNotification).not.toHaveBeenCalled();
});

it('shows one for the open thread while the app is in the background', async () => {
  const { presenter } = await renderChat();
  act(() => focusManager.setFocused(false));

  await receiveFrame('notification:new', notification);

  expect(presenter.showNotification).toHaveBeenCalled();
});

it('opens the path of a tapped notification', async () => {
  const { presenter } = await renderChat({ path: '/messages' });
  const [pressNotification] = presenter.onPress.mock.lastCall;

  await act(async () => pressNotification(THREAD_PATH));

  expect(await screen.findByRole('article', { name: /Message 1/ })).toBeOnTheScreen();
});

it("dismisses a conversation's notification when its thread is read", async () => {
  const { presenter } = await renderChat();

  expect(presenter.dismissNotification).toHaveBeenCalledWith(notification.collapseKey);
});

it('dismisses every notification on sign-out', async () => {
  const { presenter } = await renderChat({ path: '/messages' });

  await act(async () => endSession());

  expect(presenter.dismissAllNotifications).toHaveBeenCalled();
});

it.each([
  ['listing_active', '/my-listings', 'GET /me/listings'],
  ['inspection_updated', '/inspections', 'GET /inspections'],
])('refreshes on %s the screen at %s', async (kind, path, route) => {
  const handler = mockRoute(route, buildPage([]));
  await renderChat({ path });
  handler.mockClear();

  await receiveFrame('notification:new', buildNotification({ kind, path }));
  await advanceTime(1_000);

  expect(handler).toHaveBeenCalled();
});
