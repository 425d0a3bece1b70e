import { act, screen } from '@testing-library/react-native';

import { saveMessageDraft } from '@/store/useChatStore';
import { buildPage } from '@/testing/builders';
import {
  buildConversation,
  buildMessage,
  CONVERSATION_ID,
  SEEKER,
  THREAD_PATH,
} from '@/testing/chatBuilders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { fakeSockets, receiveFrame } from '@/testing/fakeWebSocket';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp } from '@/testing/renderApp';
import { renderChat } from '@/testing/renderChat';
import { advanceTime } from '@/testing/timers';

it('asks a guest to sign in, and opens no socket', async () => {
  await renderApp('/messages');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(fakeSockets).toEqual([]);
});

it('shows an empty state without conversations', async () => {
  mockRoute('GET /conversations', buildPage([]));

  await renderApp('/messages', { user: SEEKER });

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

it('offers Retry when the list fails to load', async () => {
  mockRoute('GET /conversations', buildErrorResponse(500, 'server_error'));

  await renderApp('/messages', { user: SEEKER });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('opens the thread of a row', async () => {
  await renderChat({ path: '/messages' });

  await pressByRole('link', /Khalid Homes, Villa for sale in Al Narjis, Message 1/);

  expect(screen).toHavePathname(THREAD_PATH);
});

it('updates the row and the tab badge when a message arrives', async () => {
  await renderChat({ path: '/messages' });
  const lastMessage = buildMessage(2);
  mockRoute(`GET ${THREAD_PATH}`, buildConversation({ lastMessage, unreadCount: 2 }));
  mockRoute('GET /conversations/unread-count', { unreadCount: 2 });

  await receiveFrame('message:new', lastMessage);

  expect(
    await screen.findByRole('link', { name: /2 unread messages, Message 2/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Messages' })).toHaveAccessibilityValue({ text: '2' });
});

it('requests no page of the list when a message arrives', async () => {
  await renderChat({ path: '/messages' });
  const listRequest = mockRoute('GET /conversations', buildPage([]));

  await receiveFrame('message:new', buildMessage(2));
  await advanceTime(1_000);

  expect(listRequest).not.toHaveBeenCalled();
});

it('requests only the list when six conversations change at once', async () => {
  await renderChat({ path: '/messages' });
  const listRequest = mockRoute('GET /conversations', buildPage([]));
  const detailRequest = mockRoute('GET /conversations/a', buildConversation());

  for (const conversationId of 'abcdef') {
    await receiveFrame('message:new', buildMessage(1, { conversationId }));
  }
  await advanceTime(1_000);

  expect(listRequest).toHaveBeenCalledTimes(1);
  expect(detailRequest).not.toHaveBeenCalled();
});

it('shows an unsent draft in place of the last message', async () => {
  await renderChat({ path: '/messages' });

  act(() => saveMessageDraft(CONVERSATION_ID, 'Unfinished'));

  expect(screen.getByRole('link', { name: /Unfinished/ })).toHaveTextContent(/Draft:/);
});

it('names a deleted account "Deleted user"', async () => {
  const otherParty = { id: 'deleted', displayName: '', isDeleted: true };

  await renderChat({ path: '/messages', conversation: buildConversation({ otherParty }) });

  expect(screen.getByText('Deleted user')).toBeOnTheScreen();
});
