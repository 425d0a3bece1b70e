import { apiClient } from '@/lib/apiClient';

import { showSystemBanner } from './showSystemBanner';

const POLL_INTERVAL_MS = 300;
const MAX_POLL_COUNT = 100;
const BANNER_DURATION_MS = 60_000;
const CODE_CONSUMING_PATHS = ['/auth/verify', '/me/phone'];

interface OutboxMessage {
  id: string;
  text: string;
}

async function fetchNewestMessage(recipient: string): Promise<OutboxMessage | undefined> {
  const { data } = await apiClient.get<OutboxMessage[]>('/dev/outbox', { params: { recipient } });
  return data[0];
}

async function waitForMessage(recipient: string, previousId?: string): Promise<OutboxMessage> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const message = await fetchNewestMessage(recipient);
    if (message && message.id !== previousId) return message;
  }
  throw new Error(`/dev/outbox received no message for ${recipient}.`);
}

/** Shows each code that this tab requests as a banner, as a phone would show the SMS or email. */
export function registerCodeBanner(): void {
  let dismissBanner: (() => void) | undefined;

  apiClient.interceptors.request.use(async (request) => {
    if (request.url !== '/auth/request-code') return request;
    const { identifier } = request.data;
    const previousMessage = await fetchNewestMessage(identifier);
    waitForMessage(identifier, previousMessage?.id).then(({ text }) => {
      dismissBanner = showSystemBanner({
        title: 'Laqta',
        body: text,
        durationMs: BANNER_DURATION_MS,
      });
    }, console.warn);
    return request;
  });

  apiClient.interceptors.response.use((response) => {
    if (CODE_CONSUMING_PATHS.includes(response.config.url ?? '')) dismissBanner?.();
    return response;
  });
}
