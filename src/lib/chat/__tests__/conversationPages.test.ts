import { buildPage } from '@/testing/builders';
import { buildConversation, buildMessage } from '@/testing/chatBuilders';

import { upsertConversation } from '../conversationPages';

function buildRow(id, day, overrides = {}) {
  const lastMessageAt = `2026-10-0${day}T09:00:00Z`;
  return buildConversation({ id, lastMessage: buildMessage(day), lastMessageAt, ...overrides });
}

const pages = [
  buildPage([buildRow('a', 8), buildRow('b', 6)], 'second'),
  buildPage([buildRow('c', 4), buildRow('d', 2)], 'third'),
];

it.each([
  ['moves a conversation with a new message to the top', buildRow('d', 9), ['dab', 'c']],
  ['adds a new conversation', buildRow('e', 9), ['eab', 'cd']],
  ['keeps the position of a conversation without a new message', buildRow('d', 2), ['ab', 'cd']],
  ['omits a conversation of a page that is not loaded', buildRow('e', 1), ['ab', 'cd']],
])('%s', (_, conversation, expectedIds) => {
  const updatedPages = upsertConversation(pages, conversation);

  expect(updatedPages.map(({ results }) => results.map(({ id }) => id).join(''))).toEqual(
    expectedIds,
  );
});

it('adds the first conversation to an empty list', () => {
  const conversation = buildRow('a', 1);

  expect(upsertConversation([buildPage([])], conversation)).toEqual([buildPage([conversation])]);
});

it.each([
  ['an older last message', buildRow('a', 7)],
  ['an unread count from before the last read', buildRow('a', 8, { unreadCount: 1 })],
])('ignores a late response with %s', (_, conversation) => {
  expect(upsertConversation(pages, conversation)).toBe(pages);
});
