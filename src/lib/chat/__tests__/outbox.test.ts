import { connectSocket } from '@/lib/socket/appSocket';
import { combineSubscriptions } from '@/lib/subscriptions';
import { acceptSocket, closeSocket, getSentData, receiveFrame } from '@/testing/fakeWebSocket';

import { enqueueMessage, startOutboxDelivery } from '../outbox';

let stopDelivery;

function getSentIds() {
  return getSentData('message:send').map(({ id }) => id);
}

beforeEach(async () => {
  jest.useFakeTimers();
  stopDelivery = combineSubscriptions(startOutboxDelivery(), connectSocket('token'));
  enqueueMessage('conversation', 'Hello', 'first');
  enqueueMessage('conversation', 'Is it available?', 'second');
  await acceptSocket();
});

afterEach(() => stopDelivery());

it('keeps one message in flight', () => {
  expect(getSentIds()).toEqual(['first']);
});

it('sends the next message after an acknowledgement', async () => {
  await receiveFrame('message:new', { id: 'first' });

  expect(getSentIds()).toEqual(['first', 'second']);
});

it('continues past a refused message', async () => {
  await receiveFrame('error', { id: 'first', code: 'throttled' });

  expect(getSentIds()).toEqual(['first', 'second']);
});

it('resends with the same id after a reconnection', async () => {
  await closeSocket();
  jest.advanceTimersByTime(1_000);
  await acceptSocket();

  expect(getSentIds()).toEqual(['first', 'first']);
});

it('reconnects and resends when no acknowledgement arrives', async () => {
  jest.advanceTimersByTime(10_000);
  await acceptSocket();

  expect(getSentIds()).toEqual(['first', 'first']);
});
