import { randomUUID } from 'node:crypto';

import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { expect, test as base } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';
import type { TestUser } from './users';

type DeviceOptions = Partial<Pick<TestUser, 'locale' | 'theme' | 'digits'>> & {
  /** The signed-in user; a guest when omitted. */
  user?: TestUser;
};
type OpenAppOptions = DeviceOptions & { path?: string; contextOptions?: BrowserContextOptions };

interface Fixtures {
  resetData: void;
  /** Opens the app in a new browser context, so each call is a separate device. */
  openApp: (options?: OpenAppOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  resetData: [
    async ({ request }, provide) => {
      const sendReset = () => request.post(`${API_URL}/e2e/reset`, { failOnStatusCode: true });
      // A task of the previous test can still hold row locks and deadlock the truncation.
      await expect(sendReset).toPass();
      await provide();
    },
    { auto: true },
  ],

  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async ({ path = '/', contextOptions, ...device } = {}) => {
      const storageState = buildStorageState(device);
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

function buildStorageState({
  user,
  locale = user?.locale ?? 'en',
  theme = user?.theme ?? 'light',
  digits = user?.digits ?? 'latin',
}: DeviceOptions): BrowserContextOptions['storageState'] {
  const entries = {
    'laqta.apiUrl': API_URL,
    'laqta.installationId': randomUUID(),
    'laqta.settings': JSON.stringify({ state: { locale, digits, theme }, version: 1 }),
    ...(user && { 'laqta.token': user.token }),
  };
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}
