import type { Page, WebSocketRoute } from '@playwright/test';

import { callApi, createListing, createUser, expect, test } from './support';

async function createConversation() {
  const seeker = await createUser({ displayName: 'Noura' });
  const advertiser = await createUser({ displayName: 'Fahad' });
  const listing = await createListing(advertiser);
  const { id } = await callApi<{ id: string }>('POST', '/conversations', {
    user: seeker,
    body: { listingId: listing.id },
  });
  return { seeker, advertiser, path: `/conversations/${id}` };
}

/** Presses Send until the text leaves the box, which keeps it while the socket is down. */
async function sendMessage(page: Page, text: string) {
  const composer = page.getByRole('textbox', { name: 'Message' });
  await composer.fill(text);
  await expect(async () => {
    await page.getByRole('button', { name: 'Send' }).click();
    expect(await composer.inputValue()).toBe('');
  }).toPass();
}

/** Relays the page's socket, and cuts it in place of each frame that `shouldDisconnect` selects. */
async function interceptSocket(page: Page, shouldDisconnect: (frameType: string) => boolean) {
  await page.routeWebSocket('**/ws', (client) => {
    const server = client.connectToServer();
    const relayFrames = (source: WebSocketRoute, target: WebSocketRoute) =>
      source.onMessage((frame) =>
        shouldDisconnect(JSON.parse(String(frame)).type)
          ? Promise.all([client.close(), server.close()])
          : target.send(frame),
      );
    relayFrames(client, server);
    relayFrames(server, client);
  });
  await page.reload();
}

/** Scrolls the virtualized thread from its end to its start, and returns the texts as laid out. */
async function readThread(page: Page) {
  const texts: string[] = [];
  let previousCount;
  do {
    previousCount = texts.length;
    const renderedTexts = await page.getByRole('article').evaluateAll((bubbles) => {
      const getTop = (bubble: Element) => bubble.getBoundingClientRect().top;
      const [topBubble] = bubbles.sort((left, right) => getTop(left) - getTop(right));
      topBubble.scrollIntoView();
      return bubbles.map((bubble) => bubble.firstElementChild?.textContent ?? '');
    });
    texts.unshift(
      ...renderedTexts.slice(0, texts.length ? renderedTexts.indexOf(texts[0]) : undefined),
    );
    await page.waitForTimeout(300);
  } while (texts.length > previousCount);
  return texts;
}

test('acceptance 9: a message makes one conversation for both parties, with a push', async ({
  openApp,
}) => {
  const seeker = await createUser({ displayName: 'Noura' });
  const advertiser = await createUser({ displayName: 'Fahad' });
  await createListing(advertiser);
  const advertiserPage = await openApp({ user: advertiser, path: '/messages' });
  const seekerPage = await openApp({ user: seeker });

  await seekerPage.getByRole('button', { name: 'Message' }).click();
  await seekerPage.getByRole('checkbox', { name: 'When can I see it?' }).click();
  await seekerPage.getByRole('button', { name: 'Send' }).click();

  await expect(advertiserPage.getByTestId('system-banner')).toHaveText(/Noura.*When can I see it/);
  await expect(advertiserPage.getByRole('link', { name: /^Noura.*1 unread/ })).toHaveCount(1);
  await expect(advertiserPage.getByRole('tab', { name: 'Messages' })).toContainText('1');
  await seekerPage.getByRole('button', { name: 'Back' }).click();
  await seekerPage.getByRole('tab', { name: 'Messages' }).click();
  await expect(seekerPage.getByRole('link', { name: /^Fahad/ })).toHaveCount(1);
});

test('a push waits for the next launch, and a tap opens the thread and marks it read', async ({
  openApp,
}) => {
  const { seeker, advertiser, path } = await createConversation();
  const seekerPage = await openApp({ user: seeker, path });
  await sendMessage(seekerPage, 'السلام عليكم');
  await expect(seekerPage.getByRole('article', { name: /Sent$/ })).toBeVisible();

  const advertiserPage = await openApp({ user: advertiser, path: '/profile' });
  await advertiserPage.getByTestId('system-banner').getByText('السلام عليكم').click();

  await expect(advertiserPage.getByRole('article', { name: /^السلام عليكم/ })).toBeVisible();
  await expect(seekerPage.getByRole('article', { name: /Read$/ })).toBeVisible();
});

test('an unacknowledged message is sent after the app restarts', async ({ openApp }) => {
  const { seeker, path } = await createConversation();
  const page = await openApp({ user: seeker, path });
  let isSendingBlocked = true;
  await interceptSocket(page, (frameType) => isSendingBlocked && frameType === 'message:send');
  await sendMessage(page, 'Hello');

  await page.reload();
  isSendingBlocked = false;

  await expect(page.getByRole('article', { name: /^Hello.*Sent$/ })).toBeVisible();
});

test('200 messages sent across forced disconnects arrive once each, in order', async ({
  openApp,
}) => {
  test.setTimeout(600_000);
  const { seeker, advertiser, path } = await createConversation();
  const senderPage = await openApp({ user: seeker, path });
  const recipientPage = await openApp({ user: advertiser, path });
  const expectedTexts = Array.from({ length: 200 }, (_, index) => `Message ${index + 1}`);
  const frameCounts: Record<string, number> = {};
  const isNthFrame = (key: string, interval: number) =>
    (frameCounts[key] = (frameCounts[key] ?? 0) + 1) % interval === 0;
  let sentCount = 0;
  // The sender loses both messages and acknowledgements.
  await interceptSocket(
    senderPage,
    (type) => /message:(send|new)/.test(type) && isNthFrame(type, 23),
  );
  // The recipient also has one outage that is longer than a page of history.
  await interceptSocket(
    recipientPage,
    () => (sentCount > 100 && sentCount < 160) || isNthFrame('recipient', 71),
  );

  for (const text of expectedTexts) {
    await sendMessage(senderPage, text);
    sentCount += 1;
  }

  await expect(recipientPage.getByRole('article', { name: /^Message 200,/ })).toBeInViewport({
    timeout: 60_000,
  });
  expect(await readThread(recipientPage)).toEqual(expectedTexts);
  expect(await readThread(senderPage)).toEqual(expectedTexts);
  expect(frameCounts['message:send']).toBeGreaterThan(210);
});
