import { focusManager, onlineManager } from '@tanstack/react-query';

import { useAuthStore } from '@/store/useAuthStore';
import {
  acceptSocket,
  closeSocket,
  fakeSockets,
  getSentData,
  receiveFrame,
} from '@/testing/fakeWebSocket';

import { connectSocket, sendFrame } from '../appSocket';

let disconnectSocket;

async function measureBackoffMs() {
  await closeSocket();
  const closedAt = Date.now();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  useAuthStore.setState({ token: 'token' });
  disconnectSocket = connectSocket('token');
});

afterEach(() => {
  disconnectSocket();
  Math.random.mockRestore();
});

it('authenticates in the first frame', async () => {
  await acceptSocket();

  expect(fakeSockets[0].url).toBe('wss://api.laqta.test/ws');
  expect(fakeSockets[0].sentFrames).toEqual([{ type: 'auth', data: { token: 'token' } }]);
});

it('sends nothing before the server accepts the token', () => {
  expect(sendFrame('notification:ack', { id: 'id' })).toBe(false);
  expect(getSentData('notification:ack')).toEqual([]);
});

it('doubles the backoff up to a limit', async () => {
  const delaysMs = [];
  while (delaysMs.length < 7) delaysMs.push(await measureBackoffMs());

  expect(delaysMs).toEqual([250, 500, 1_000, 2_000, 4_000, 7_500, 7_500]);
  expect(fakeSockets).toHaveLength(8);
});

it('resets the backoff after a heartbeat', async () => {
  await measureBackoffMs();
  await acceptSocket();
  await receiveFrame('heartbeat');

  expect(await measureBackoffMs()).toBe(250);
});

it('replaces a connection whose heartbeats stop', async () => {
  await acceptSocket();

  jest.advanceTimersByTime(46_000);

  expect(fakeSockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

it.each([
  ['network', (value) => onlineManager.setOnline(value)],
  ['app', (value) => focusManager.setFocused(value)],
])('skips the backoff when the %s returns', async (_, setAvailability) => {
  await closeSocket();

  setAvailability(false);
  setAvailability(true);

  expect(fakeSockets).toHaveLength(2);
});

it('signs out without reconnecting when the token is refused', async () => {
  await closeSocket(4401);
  jest.advanceTimersByTime(60_000);

  expect(useAuthStore.getState().token).toBeNull();
  expect(fakeSockets).toHaveLength(1);
});
