import type { Page } from '@playwright/test';

import type { Listing } from '@/types/api';

import {
  API_URL,
  createListing,
  createUser,
  expect,
  fetchListing,
  PHOTO_PATH,
  test,
  VIDEO_PATH,
} from './support';
import { getActiveCard, listPlayingUrls, swipeToNextCard } from './support/feed';
import { createListings } from './support/listings';

const mediaPaths = [VIDEO_PATH, PHOTO_PATH];

async function expectPlaying(page: Page, { media: [video] }: Listing) {
  const renditionPattern = expect.stringMatching(`${video?.url}|${video?.lowBitrateUrl}`);
  await expect.poll(() => listPlayingUrls(page)).toEqual([renditionPattern]);
}

test('acceptance 1: an empty feed prompts a guest to add a property', async ({ openApp }) => {
  const page = await openApp();

  await page.getByRole('button', { name: 'Add your property' }).click();

  await expect(page).toHaveURL(/sign-in/);
});

test('acceptance 8: two views by one user within 24 hours count once', async ({ openApp }) => {
  const seeker = await createUser();
  const listing = await createListing(await createUser(), { mediaPaths });

  for (const path of ['/', `/listings/${listing.id}`]) {
    const page = await openApp({ user: seeker, path });
    const response = await page.waitForResponse(`${API_URL}/listings/${listing.id}/view`);
    expect(response.status()).toBe(204);
    await page.close();
  }

  expect((await fetchListing(seeker, listing.id)).viewCount).toBe(1);
});

test('only the video on screen plays', async ({ openApp }) => {
  const owner = await createUser();
  const olderListing = await createListing(owner, { mediaPaths });
  const newerListing = await createListing(owner, { mediaPaths });
  const page = await openApp();
  await expectPlaying(page, newerListing);

  await swipeToNextCard(page);
  await expectPlaying(page, olderListing);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.locator('video')).toHaveCount(0);
});

test('the feed keeps its position on a later page after Details', async ({ openApp }) => {
  const owner = await createUser();
  await createListing(owner, { priceSar: 750_000 });
  await createListings(owner, 11, [PHOTO_PATH]);
  const page = await openApp();
  await expect(getActiveCard(page)).toBeInViewport({ ratio: 0.99 });
  for (let index = 0; index < 11; index++) await swipeToNextCard(page);

  await page.getByRole('button', { name: 'Details' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(getActiveCard(page).getByText('SAR 750,000')).toBeInViewport();
});

test('a failed video shows its poster and plays after Retry', async ({ openApp }) => {
  const listing = await createListing(await createUser(), { mediaPaths });
  const page = await openApp({ path: '/profile' });
  await page.route('**/*.mp4', (route) => route.fulfill({ status: 503 }));
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByText("The video didn't load")).toBeVisible();
  await expect(page.locator(`img[src="${listing.media[0]?.thumbUrl}"]`)).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expectPlaying(page, listing);
});

test('a launch without the server shows the cached feed under a banner', async ({ openApp }) => {
  const listing = await createListing(await createUser());
  const page = await openApp();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('laqta.queries')))
    .toContain(listing.id);

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByRole('status').getByText("You're offline")).toBeVisible();
  await expect(page.getByText('SAR 2,000,000')).toBeVisible();
});
