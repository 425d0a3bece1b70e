import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { convertToRiyadhTime } from '@/lib/riyadhTime';
import type { OutgoingMessage } from '@/store/useChatStore';
import type { Message } from '@/types/api';

const MAX_GROUP_INTERVAL_MS = 5 * 60_000;

export type DeliveryStatus = 'sending' | 'failed' | 'sent' | 'read';

export interface ThreadMessage extends Pick<Message, 'id' | 'conversationId' | 'text' | 'sentAt'> {
  /** Null for a message from the other party. */
  status: DeliveryStatus | null;
}

export interface MessagePosition {
  isFirstOfDay: boolean;
  /** A group is a run of messages that one party sent in quick succession. */
  isFirstOfGroup: boolean;
}

function getDeliveryStatus(message: Message, otherPartyId: string): DeliveryStatus | null {
  if (message.senderId === otherPartyId) return null;
  return message.readAt ? 'read' : 'sent';
}

/** The stored messages, followed by the outgoing ones that are not among them. */
export function buildThreadMessages(
  storedMessages: Message[],
  outgoingMessages: OutgoingMessage[],
  otherPartyId: string,
): ThreadMessage[] {
  const stored = storedMessages.map((message) => ({
    ...message,
    status: getDeliveryStatus(message, otherPartyId),
  }));
  const unacknowledged = outgoingMessages
    .filter(({ id }) => !storedMessages.some((message) => message.id === id))
    .map<ThreadMessage>((message) => ({
      ...message,
      status: message.isFailed ? 'failed' : 'sending',
    }));
  return [...stored, ...unacknowledged];
}

export function getMessagePosition(
  message: ThreadMessage,
  previous?: ThreadMessage,
): MessagePosition {
  if (!previous || countCalendarDays(previous.sentAt, message.sentAt) > 0) {
    return { isFirstOfDay: true, isFirstOfGroup: true };
  }
  const isSameSender = (message.status === null) === (previous.status === null);
  const intervalMs = Date.parse(message.sentAt) - Date.parse(previous.sentAt);
  return {
    isFirstOfDay: false,
    isFirstOfGroup: !isSameSender || intervalMs > MAX_GROUP_INTERVAL_MS,
  };
}

/** The number of midnights in Riyadh between two instants. */
export function countCalendarDays(start: string, end: string | Date): number {
  return differenceInCalendarDays(convertToRiyadhTime(end), convertToRiyadhTime(start));
}
