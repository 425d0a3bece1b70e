import { buildListing, buildUser } from './builders';

export const SEEKER = buildUser();
export const ADVERTISER = buildUser({ displayName: 'Khalid Homes' });
export const CONVERSATION_ID = crypto.randomUUID();
export const THREAD_PATH = `/conversations/${CONVERSATION_ID}`;

/** A message from the advertiser. The same `sequence` gives the same id. */
export function buildMessage(sequence = 1, overrides = {}) {
  return {
    id: `message-${sequence}`,
    conversationId: CONVERSATION_ID,
    senderId: ADVERTISER.id,
    sequence,
    text: `Message ${sequence}`,
    sentAt: '2026-10-05T09:00:00Z',
    readAt: null,
    ...overrides,
  };
}

/** The conversation as the seeker sees it. */
export function buildConversation({ listing: listingOverrides = {}, ...overrides } = {}) {
  const listing = buildListing({ ownerId: ADVERTISER.id, cover: null, ...listingOverrides });
  return {
    id: CONVERSATION_ID,
    listingId: listing.id,
    seekerId: SEEKER.id,
    advertiserId: ADVERTISER.id,
    chatChannelId: `conversation.${CONVERSATION_ID}`,
    listing,
    otherParty: { id: ADVERTISER.id, displayName: ADVERTISER.displayName, isDeleted: false },
    lastMessage: buildMessage(),
    lastMessageAt: buildMessage().sentAt,
    unreadCount: 0,
    readOnlyReason: null,
    ...overrides,
  };
}

export function buildNotification(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    kind: 'message',
    title: ADVERTISER.displayName,
    body: 'Message 1',
    path: THREAD_PATH,
    collapseKey: `conversation.${CONVERSATION_ID}`,
    createdAt: '2026-10-05T09:00:00Z',
    ...overrides,
  };
}
