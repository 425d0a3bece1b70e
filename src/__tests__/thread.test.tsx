import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { buildPage } from '@/testing/builders';
import {
  ADVERTISER,
  buildConversation,
  buildMessage,
  CONVERSATION_ID,
  SEEKER,
  THREAD_PATH,
} from '@/testing/chatBuilders';
import { mockRoute } from '@/testing/fakeApi';
import { acceptSocket, closeSocket, getSentData, receiveFrame } from '@/testing/fakeWebSocket';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp } from '@/testing/renderApp';
import { renderChat } from '@/testing/renderChat';
import { advanceTime } from '@/testing/timers';

/** Serves messages 1 to `messageCount`, newest first, one in each page. */
function mockMessagePages(messageCount) {
  mockRoute(`GET ${THREAD_PATH}/messages`, ({ params }) => {
    const sequence = Number(params.cursor ?? messageCount);
    return buildPage([buildMessage(sequence)], sequence > 1 ? String(sequence - 1) : null);
  });
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

it("opens from the message button of a listing's details", async () => {
  const conversation = buildConversation();
  const path = `/listings/${conversation.listingId}`;
  mockRoute(`GET ${path}`, conversation.listing);
  mockRoute('POST /conversations', conversation);
  await renderChat({ path, conversation });

  await pressByRole('button', 'Message');

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

it('shows a message that arrives twice once', async () => {
  await renderChat();

  await receiveFrame('message:new', buildMessage(2));
  await receiveFrame('message:new', buildMessage(2));

  expect(await screen.findAllByText('Message 2')).toHaveLength(1);
});

it('fetches every page that it missed while disconnected', async () => {
  await renderChat();
  await closeSocket();
  mockMessagePages(4);

  await advanceTime(1_000);
  await acceptSocket();

  await screen.findByText('Message 4');
  expect(screen.getAllByRole('article')).toHaveLength(4);
});

it('fetches a message whose frame was lost', async () => {
  await renderChat();
  mockMessagePages(3);

  await receiveFrame('message:new', buildMessage(3));

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

it('loads older messages at the start of the list', async () => {
  mockRoute(`GET ${THREAD_PATH}`, buildConversation());
  mockMessagePages(2);

  await renderApp(THREAD_PATH, { user: SEEKER });

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

it('marks received messages as read', async () => {
  await renderChat({ messages: [buildMessage(2), buildMessage(1)] });

  expect(getSentData('message:read')).toEqual([
    { conversationId: CONVERSATION_ID, messageId: 'message-2' },
  ]);
});

it('marks nothing as read while the app is in the background', async () => {
  await renderChat({ messages: [] });
  act(() => focusManager.setFocused(false));

  await receiveFrame('message:new', buildMessage(1));

  await screen.findByText('Message 1');
  expect(getSentData('message:read')).toEqual([]);
});

it('shows a read mark when the other party reads a message', async () => {
  await renderChat({ messages: [buildMessage(1, { senderId: SEEKER.id })] });

  await receiveFrame('message:read', {
    conversationId: CONVERSATION_ID,
    readerId: ADVERTISER.id,
    sequence: 1,
    readAt: '2026-10-05T10:00:00Z',
  });

  expect(
    await screen.findByRole('article', { name: 'Message 1, 12:00 PM, Read' }),
  ).toBeOnTheScreen();
});

it('has a call button when the advertiser shows a phone', async () => {
  await renderChat();

  expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
});

it.each([
  ['the advertiser hides their phone', { listing: { showPhone: false } }],
  ['the listing is paused', { listing: { status: 'paused' } }],
  ['the other party is the seeker', { otherParty: { ...SEEKER, isDeleted: false } }],
])('has no call button when %s', async (_, overrides) => {
  await renderChat({ conversation: buildConversation(overrides) });

  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

it('keeps the chat about a removed listing readable, without a composer', async () => {
  await renderChat({ conversation: buildConversation({ readOnlyReason: 'listing_removed' }) });

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

it('lets the user unblock the other party', async () => {
  const unblock = mockRoute(`DELETE /blocks/${ADVERTISER.id}`);
  await renderChat({ conversation: buildConversation({ readOnlyReason: 'user_blocked' }) });

  await pressByRole('button', 'Unblock');

  expect(unblock).toHaveBeenCalled();
});
