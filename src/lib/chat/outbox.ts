import { randomUUID } from 'expo-crypto';

import { reconnectSocket, sendFrame, subscribeToFrames } from '@/lib/socket/appSocket';
import { combineSubscriptions, type Unsubscribe } from '@/lib/subscriptions';
import { type OutgoingMessage, useChatStore } from '@/store/useChatStore';
import { useSocketStore } from '@/store/useSocketStore';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** Adds a message to the end of the outbox. To retry a failed message, pass its `id`. */
export function enqueueMessage(conversationId: string, text: string, id = randomUUID()): void {
  const message = { id, conversationId, text, sentAt: new Date().toISOString(), isFailed: false };
  updateOutbox((outbox) => [...outbox.filter((queued) => queued.id !== id), message]);
}

export function dequeueMessage(id: string): void {
  updateOutbox((outbox) => outbox.filter((message) => message.id !== id));
}

/**
 * Sends the outbox one message at a time, which keeps its order. The message in flight is sent
 * again after a reconnection, with the same id, so the server stores it once.
 */
export function startOutboxDelivery(): Unsubscribe {
  let inFlightId: string | undefined;
  let acknowledgementTimer: ReturnType<typeof setTimeout> | undefined;

  function clearInFlightMessage(): void {
    clearTimeout(acknowledgementTimer);
    inFlightId = undefined;
  }

  function sendNextMessage(): void {
    const message = useChatStore.getState().outbox.find(({ isFailed }) => !isFailed);
    if (message?.id === inFlightId) return;
    clearInFlightMessage();
    if (!message) return;

    const { id, conversationId, text } = message;
    if (!sendFrame('message:send', { id, conversationId, text })) return;
    inFlightId = id;
    acknowledgementTimer = setTimeout(reconnectSocket, ACKNOWLEDGEMENT_TIMEOUT_MS);
  }

  return combineSubscriptions(
    useChatStore.subscribe(sendNextMessage),
    useSocketStore.subscribe(clearInFlightMessage),
    subscribeToFrames('auth:ok', sendNextMessage),
    subscribeToFrames('message:new', ({ id }) => dequeueMessage(id)),
    subscribeToFrames('error', ({ id }) => markMessageFailed(id)),
    clearInFlightMessage,
  );
}

function markMessageFailed(id: string | null): void {
  updateOutbox((outbox) =>
    outbox.map((message) => (message.id === id ? { ...message, isFailed: true } : message)),
  );
}

function updateOutbox(update: (outbox: OutgoingMessage[]) => OutgoingMessage[]): void {
  useChatStore.setState(({ outbox }) => ({ outbox: update(outbox) }));
}
