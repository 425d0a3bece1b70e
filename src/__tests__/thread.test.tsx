import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildPage } from '@/testing/builders';
import {
  ADVERTISER,
  buildConversation,
  buildMessage,
  buildNotification,
  CONVERSATION_ID,
  SEEKER,
  THREAD_PATH,
} from '@/testing/chatBuilders';
import { mockRoute, NETWORK_FAILURE } from '@/testing/fakeApi';
import { acceptSocket, closeSocket, getSentData, receiveFrame } from '@/testing/fakeWebSocket';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp } from '@/testing/renderApp';
import { renderChat } from '@/testing/renderChat';
import { advanceTime } from '@/testing/timers';

const READ_AT = '2026-10-05T10:00:00Z';

/** Messages 1 to `messageCount`, newest first, of which the first `readCount` are read. */
function buildMessages(messageCount, readCount) {
  return Array.from({ length: messageCount }, (_, index) =>
    buildMessage(index + 1, { readAt: index < readCount ? READ_AT : null }),
  ).reverse();
}

/** Serves messages 1 to `messageCount`, newest first, one in each page. */
function mockMessagePages(messageCount, overrides = {}) {
  mockRoute(`GET ${THREAD_PATH}/messages`, ({ params }) => {
    const sequence = Number(params.cursor ?? messageCount);
    return buildPage(
      [buildMessage(sequence, overrides)],
      sequence > 1 ? String(sequence - 1) : null,
    );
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

it('opens before the server has created the conversation', async () => {
  const { listing } = buildConversation();
  mockRoute(`GET /listings/${listing.id}`, listing);
  mockRoute('POST /conversations', () => new Promise(() => {}));
  await renderChat({ path: `/listings/${listing.id}` });

  await pressByRole('button', 'Message');

  expect(await screen.findByRole('heading', { name: 'Conversation' })).toBeOnTheScreen();
});

it('opens at the first unread message', async () => {
  await renderChat({ messages: buildMessages(50, 20) });

  expect(screen.getByText('Message 21')).toBeOnTheScreen();
  expect(screen.queryByText('Message 50')).toBeNull();
  expect(screen.getByRole('button', { name: 'Go to the latest message' })).toBeOnTheScreen();
});

it('fetches pages back to the first unread message before it opens', async () => {
  mockRoute(`GET ${THREAD_PATH}`, buildConversation());
  mockMessagePages(30);

  await renderApp(THREAD_PATH, { user: SEEKER });

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  expect(screen.queryByText('Message 30')).toBeNull();
});

it('leaves the messages below the visible ones unread', async () => {
  await renderChat({ messages: buildMessages(50, 20) });

  // Under Jest, a row is 100 high in a list of 844.
  expect(getSentData('message:read').at(-1).messageId).toBe('message-29');
});

it('opens a link in a message', async () => {
  await renderChat({ messages: [buildMessage(1, { text: 'Location: https://example.com/a.' })] });

  await pressByRole('link', /example\.com/);

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/a');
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

it('fetches the newest message when only its notification arrives', async () => {
  await renderChat();
  mockRoute(`GET ${THREAD_PATH}`, buildConversation({ lastMessage: buildMessage(2) }));
  mockMessagePages(2);

  await receiveFrame('notification:new', buildNotification());

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

it('offers to load older messages again after a failure', async () => {
  mockRoute(`GET ${THREAD_PATH}`, buildConversation());
  mockRoute(`GET ${THREAD_PATH}/messages`, ({ params }) =>
    params.cursor ? NETWORK_FAILURE : buildPage([buildMessage(2, { readAt: READ_AT })], '1'),
  );
  await renderApp(THREAD_PATH, { user: SEEKER });
  await screen.findByRole('button', { name: 'Load earlier messages' });
  mockMessagePages(2);

  await pressByRole('button', 'Load earlier messages');

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

it('loads older messages at the start of the list', async () => {
  mockRoute(`GET ${THREAD_PATH}`, buildConversation());
  mockMessagePages(2, { readAt: READ_AT });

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
    readAt: READ_AT,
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
