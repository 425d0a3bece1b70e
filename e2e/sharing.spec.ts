import { createListing, createUser, expect, PHOTO_PATH, test, VIDEO_PATH } from './support';

test('a link shared from the feed plays the video on the web', async ({ openApp }) => {
  const listing = await createListing(await createUser(), { mediaPaths: [PHOTO_PATH, VIDEO_PATH] });
  const page = await openApp({
    contextOptions: { permissions: ['clipboard-read', 'clipboard-write'] },
  });

  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('Link copied.')).toBeVisible();
  const message = await page.evaluate(() => navigator.clipboard.readText());
  await page.goto(message.slice(message.indexOf('http')));

  const readCurrentTime = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(readCurrentTime).toBeGreaterThan(0);
  await expect(page.getByRole('link', { name: 'Open in Laqta' })).toHaveAttribute(
    'href',
    `laqta://l/${listing.id}`,
  );
});

test('a shared link opens Details with the feed behind it', async ({ openApp }) => {
  const listing = await createListing(await createUser());

  const page = await openApp({ path: `/l/${listing.id}?lang=en` });

  await expect(page.getByRole('heading', { name: 'Property details' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Feed', selected: true })).toBeVisible();
});
