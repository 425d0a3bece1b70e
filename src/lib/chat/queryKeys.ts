export const CHAT_KEYS = {
  all: ['chat'],
  /** What changes with each message, other than the messages themselves. */
  summaries: ['chat', 'summaries'],
  conversations: ['chat', 'summaries', 'conversations'],
  unreadCount: ['chat', 'summaries', 'unreadCount'],
  details: ['chat', 'detail'],
  messages: ['chat', 'messages'],
};
