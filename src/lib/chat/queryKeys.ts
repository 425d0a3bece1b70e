export const CHAT_KEYS = {
  all: ['chat'],
  conversations: ['chat', 'conversations'],
  unreadCount: ['chat', 'unreadCount'],
  details: ['chat', 'detail'],
  idByListing: ['chat', 'idByListing'],
  messages: ['chat', 'messages'],
};
