import { buildPage } from './builders';
import { buildConversation, buildMessage, SEEKER, THREAD_PATH } from './chatBuilders';
import { mockRoute } from './fakeApi';
import { acceptSocket } from './fakeWebSocket';
import { renderApp } from './renderApp';
import { advanceTime } from './timers';

/** Launches the app with one conversation and a connected socket, at its thread by default. */
export async function renderChat({
  path = THREAD_PATH,
  conversation = buildConversation(),
  messages = [buildMessage()],
  user = SEEKER,
} = {}) {
  mockRoute('GET /conversations', buildPage([conversation]));
  mockRoute('GET /conversations/unread-count', { unreadCount: conversation.unreadCount });
  mockRoute(`GET ${THREAD_PATH}`, conversation);
  mockRoute(`GET ${THREAD_PATH}/messages`, buildPage(messages));

  const { adapters } = await renderApp(path, { user });
  await acceptSocket();
  // Lets the refetch that follows each connection finish.
  await advanceTime(1_000);
  return { pushGateway: adapters.pushGateway, presenter: adapters.pushGateway.presenter };
}
