import { apiClient } from '@/lib/apiClient';
import type { Conversation, Message, Page, Schemas } from '@/types/api';

export async function fetchConversations(cursor?: string): Promise<Page<Conversation>> {
  const { data } = await apiClient.get<Page<Conversation>>('/conversations', {
    params: { cursor },
  });
  return data;
}

export async function fetchConversation(conversationId: string): Promise<Conversation> {
  const { data } = await apiClient.get<Conversation>(buildConversationPath(conversationId));
  return data;
}

/** Returns the user's one conversation about the listing, creating it if there is none. */
export async function createConversation(listingId: string): Promise<Conversation> {
  const { data } = await apiClient.post<Conversation>('/conversations', { listingId });
  return data;
}

export async function fetchMessages(
  conversationId: string,
  cursor?: string,
): Promise<Page<Message>> {
  const { data } = await apiClient.get<Page<Message>>(
    `${buildConversationPath(conversationId)}/messages`,
    { params: { cursor } },
  );
  return data;
}

export async function fetchUnreadCount(): Promise<number> {
  const { data } = await apiClient.get<Schemas['UnreadCount']>('/conversations/unread-count');
  return data.unreadCount;
}

function buildConversationPath(conversationId: string): string {
  return `/conversations/${encodeURIComponent(conversationId)}`;
}
