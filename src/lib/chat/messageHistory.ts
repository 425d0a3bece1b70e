import type { Message, ReadReceipt } from '@/types/api';

/** The loaded part of a conversation, oldest first. */
export interface MessageHistory {
  messages: Message[];
  /** Null once the conversation's first message is loaded. */
  olderCursor: string | null;
}

/** Adds messages from the socket or a request, which may repeat and arrive in any order. */
export function mergeMessages(history: MessageHistory, newMessages: Message[]): MessageHistory {
  const messagesById = new Map(history.messages.map((message) => [message.id, message]));
  for (const message of newMessages) {
    const knownMessage = messagesById.get(message.id);
    // A message changes once, when it is read. A late response must not undo that.
    if (!knownMessage || (message.readAt && !knownMessage.readAt)) {
      messagesById.set(message.id, message);
    }
  }
  const messages = [...messagesById.values()];
  return { ...history, messages: messages.sort((left, right) => left.sequence - right.sequence) };
}

export function applyReadReceipt(history: MessageHistory, receipt: ReadReceipt): MessageHistory {
  const readMessages = history.messages
    .filter(
      ({ senderId, sequence }) => senderId !== receipt.readerId && sequence <= receipt.sequence,
    )
    .map((message) => ({ ...message, readAt: receipt.readAt }));
  return mergeMessages(history, readMessages);
}

/** The sequence of the first gap in the loaded messages, or else the one after the newest. */
export function findFirstMissingSequence({ messages, olderCursor }: MessageHistory): number {
  let expectedSequence = olderCursor === null ? 1 : (messages[0]?.sequence ?? 1);
  for (const { sequence } of messages) {
    if (sequence !== expectedSequence) break;
    expectedSequence += 1;
  }
  return expectedSequence;
}

/** Whether a message up to and including `lastMessage` has yet to be fetched. */
export function isMissingMessages(history: MessageHistory, lastMessage: Message | null): boolean {
  return lastMessage !== null && findFirstMissingSequence(history) <= lastMessage.sequence;
}
