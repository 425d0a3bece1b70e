import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

import type { Locator, Page } from '@playwright/test';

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

function generateVideo(durationSeconds: number): string {
  const outputPath = test.info().outputPath('tour.mp4');
  const source = `testsrc2=size=360x640:rate=15:duration=${durationSeconds}`;
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    source,
    '-preset',
    'ultrafast',
    outputPath,
  ]);
  return outputPath;
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function pickFiles(page: Page, buttonName: string, paths: string[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(paths);
}

async function fillUntilMediaStep(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Apartment' }).click();
  await page.getByRole('textbox', { name: 'Sale price' }).fill('٨٥٠٬٠٠٠');
  await pressButton(page, 'Next');
  await page.getByRole('textbox', { name: 'Area' }).fill('140');
  await pressButton(page, 'Increase Bedrooms');
  await pressButton(page, 'Increase Bathrooms');
  await pressButton(page, 'Next');
  await pickFiles(page, 'Add photos', [PHOTO_PATH, PHOTO_PATH]);
  await expect(page.getByRole('button', { name: 'Photo 2: Ready' })).toBeVisible();
}

/** Holds the pointer at both ends, which starts a long-press drag and avoids a fling. */
async function dragPointer(page: Page, from: Locator, offsetX: number): Promise<void> {
  const { x, y, width, height } = (await from.boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2, { steps: 5 });
  await page.waitForTimeout(200);
  await page.mouse.up();
}

test('acceptance 2: a published listing is processing, then active and in the feed', async ({
  openApp,
}) => {
  test.slow();
  const page = await openApp({ user: await createUser() });
  await pressButton(page, 'Add your property');
  await fillUntilMediaStep(page);
  // The video stays unsent until after Publish, so that the processing state is certain to show.
  await page.route('**/chunks?*', (route) => route.abort());
  await pickFiles(page, 'Add a video', [generateVideo(60)]);
  await expect(page.getByText('1:00')).toBeVisible();
  await pressButton(page, 'Next');
  await expect(page.getByText('Move the map to set the pin')).toBeVisible();
  await dragPointer(page, page.getByTestId('map'), 40);
  await expect(page.getByRole('button', { name: 'City: Riyadh' })).toBeVisible();
  await pressButton(page, 'Next');
  await expect(page.getByRole('radio', { name: 'Messages only' })).toBeVisible();
  await pressButton(page, 'Next');

  await pressButton(page, 'Publish');
  await expect(page.getByRole('radio', { name: 'Processing (1)' })).toBeVisible();
  await page.unroute('**/chunks?*');

  await expect(page.getByRole('radio', { name: 'Active (1)' })).toBeVisible({ timeout: 120_000 });
  await page.goBack();
  await expect(page.getByRole('slider', { name: 'Video position' })).toBeVisible();
  await expect(page.getByTestId('feed-card').getByText('SAR 850,000')).toBeVisible();
});

test('acceptance 3: a pin outside every enabled city blocks publishing', async ({ openApp }) => {
  const jeddah = { latitude: 21.54, longitude: 39.17 };
  const page = await openApp({
    user: await createUser(),
    path: '/listings/new',
    contextOptions: { geolocation: jeddah, permissions: ['geolocation'] },
  });
  await fillUntilMediaStep(page);
  await pressButton(page, 'Next');

  await pressButton(page, 'Use my location');
  await expect(page.getByText("This area isn't covered yet")).toBeVisible();
  await pressButton(page, 'Next');
  await page.getByRole('tab', { name: 'Review' }).click();

  await expect(page.getByRole('tab', { name: 'Location', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Publish' })).toBeHidden();
});

test('an interrupted upload resumes after a reload without resending bytes', async ({
  openApp,
}) => {
  test.slow();
  const page = await openApp({ user: await createUser(), path: '/listings/new' });
  await fillUntilMediaStep(page);
  let isConnected = true;
  let sentBytes = 0;
  await page.route(`${API_URL}/media{,/**}`, async (route, request) => {
    if (!isConnected) return route.abort();
    if (request.url().includes('/chunks')) sentBytes += request.postDataBuffer()?.length ?? 0;
    if (!request.url().endsWith('offset=0')) return route.continue();
    // The connection drops after the server stores the first chunk and before the app learns of it.
    await route.fetch();
    isConnected = false;
    return route.abort();
  });
  await pickFiles(page, 'Add a video', [VIDEO_PATH]);
  await expect.poll(() => isConnected).toBe(false);

  await page.reload();
  isConnected = true;
  await pressButton(page, 'Continue your draft');

  await expect(page.getByText('Ready', { exact: true })).toBeVisible({ timeout: 120_000 });
  expect(sentBytes).toBe(statSync(VIDEO_PATH).size);
});

test('an owner drags a photo to the cover position and saves the edit', async ({ openApp }) => {
  const user = await createUser();
  const listing = await createListing(user, { mediaPaths: [PHOTO_PATH, PHOTO_PATH] });
  const page = await openApp({ user, path: `/listings/${listing.id}/edit` });
  await page.getByRole('tab', { name: 'Media' }).click();

  await dragPointer(page, page.getByRole('button', { name: 'Photo 2: Ready' }), -110);
  await pressButton(page, 'Save');

  await expect(page.getByText('Changes saved')).toBeVisible();
  expect((await fetchListing(user, listing.id)).media[0]?.id).toBe(listing.media[1]?.id);
});
