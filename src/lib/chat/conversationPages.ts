import type { Conversation, Page } from '@/types/api';

/** Moves `conversation` to its position in the loaded pages, which are ordered newest first. */
export function upsertConversation(
  pages: Page<Conversation>[],
  conversation: Conversation,
): Page<Conversation>[] {
  const listed = pages.flatMap(({ results }) => results).find(({ id }) => id === conversation.id);
  if (!conversation.lastMessage || (listed && isOlderVersion(conversation, listed))) return pages;

  // The index is -1 for a conversation that belongs to a page that is not loaded yet.
  const pageIndex = pages.findIndex(
    ({ results, nextCursor }) =>
      !nextCursor || results.some((other) => compareByRecency(conversation, other) <= 0),
  );
  return pages.map((page, index) => {
    const others = page.results.filter(({ id }) => id !== conversation.id);
    const results = index === pageIndex ? [conversation, ...others].sort(compareByRecency) : others;
    return { ...page, results };
  });
}

function getLastSequence({ lastMessage }: Conversation): number {
  return lastMessage?.sequence ?? 0;
}

/** Without a new message, the unread count can only decrease. */
function isOlderVersion(version: Conversation, other: Conversation): boolean {
  const sequenceDifference = getLastSequence(version) - getLastSequence(other);
  return sequenceDifference === 0
    ? version.unreadCount > other.unreadCount
    : sequenceDifference < 0;
}

function compareByRecency(left: Conversation, right: Conversation): number {
  return Date.parse(right.lastMessageAt ?? '') - Date.parse(left.lastMessageAt ?? '');
}
