import type { Locator } from '@playwright/test';

import { callApi, createListing, createUser, expect, fetchListing, test } from './support';

const DARK_CARD_COLOR = 'rgb(17, 34, 52)';

async function getLeftEdge(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().left);
}

test('acceptance 7: a favourite is listed and counted until it is removed', async ({ openApp }) => {
  const owner = await createUser();
  const listing = await createListing(owner);
  const fetchLikeCount = async () => (await fetchListing(owner, listing.id)).likeCount;
  const page = await openApp({ user: await createUser() });

  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await expect.poll(fetchLikeCount).toBe(1);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Favourites', exact: true }).click();
  await expect(page.getByRole('link', { name: /Villa for sale/ })).toBeVisible();

  await page.getByRole('button', { name: 'Remove from favourites' }).click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
  await expect.poll(fetchLikeCount).toBe(0);
});

test('acceptance 12: Arabic and dark apply without a restart', async ({ openApp }) => {
  const user = await createUser({ locale: 'en', theme: 'light' });
  const page = await openApp({ user, path: '/profile' });
  const launchTime = await page.evaluate(() => performance.timeOrigin);
  expect(await getLeftEdge(page.getByRole('tab', { name: 'Profile' }))).toBeGreaterThan(250);

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByRole('button', { name: 'المظهر' }).click();
  await page.getByRole('radio', { name: 'داكن' }).click();

  await expect(page.getByRole('button', { name: 'المظهر' })).toHaveCSS(
    'background-color',
    DARK_CARD_COLOR,
  );
  expect(await getLeftEdge(page.getByRole('tab', { name: 'حسابي' }))).toBeLessThan(50);
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(launchTime);
  await expect
    .poll(() => callApi('GET', '/me', { user }))
    .toMatchObject({ locale: 'ar', theme: 'dark' });
});

test('a guest on a linked listing registers and finds it favourited', async ({ openApp }) => {
  const owner = await createUser();
  const listing = await createListing(owner);
  const page = await openApp({ path: `/listings/${listing.id}` });

  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('٠٥٠١٢٣٤٥٦٧');
  await page.getByRole('button', { name: 'Send code' }).click();
  const message = await page.getByTestId('system-banner').innerText();
  await page.getByLabel('Verification code').fill(message);
  await page.getByRole('textbox', { name: 'Name' }).fill('Sara');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();
  await expect(page).toHaveURL(`/listings/${listing.id}`);
  await expect.poll(async () => (await fetchListing(owner, listing.id)).likeCount).toBe(1);
});

test("sign-out leaves none of the user's favourites on the device", async ({ openApp }) => {
  const user = await createUser();
  const listing = await createListing(await createUser());
  await callApi('PUT', `/favourites/${listing.id}`, { user });
  const page = await openApp({ user });
  await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await page.getByRole('tab', { name: 'Feed' }).click();

  await expect(page.getByRole('button', { name: 'Add to favourites' })).toBeVisible();
  await expect(callApi('GET', '/me', { user })).rejects.toThrow('401');
});

test('compare marks the favourite with the lowest price per m²', async ({ openApp }) => {
  const [owner, user] = await Promise.all([createUser(), createUser()]);
  for (const areaM2 of [400, 500]) {
    const listing = await createListing(owner, { priceSar: 2_000_000, areaM2 });
    await callApi('PUT', `/favourites/${listing.id}`, { user });
  }
  const page = await openApp({ user, path: '/favourites' });

  await page.getByRole('button', { name: 'Compare' }).click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').last().click();
  await page.getByRole('button', { name: 'Compare (2)' }).click();

  await expect(page.getByText(/^4,000\s*SAR\s*Lowest$/)).toBeVisible();
});
