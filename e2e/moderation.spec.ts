import { createListing, createUser, expect, test } from './support';

test('a listing is reported from Details', async ({ openApp }) => {
  const listing = await createListing(await createUser());
  const page = await openApp({ user: await createUser(), path: `/listings/${listing.id}` });

  await page.getByRole('button', { name: 'Report or block' }).click();
  await page.getByRole('button', { name: 'Report listing' }).click();
  await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('Asked for a deposit up front.');
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByRole('dialog', { name: 'Report sent' })).toBeVisible();
});

test("a block hides an advertiser's listings until it is lifted", async ({ openApp }) => {
  const listing = await createListing(await createUser({ displayName: 'Fahad' }));
  const page = await openApp({ user: await createUser(), path: `/listings/${listing.id}` });

  await page.getByRole('button', { name: 'Report or block' }).click();
  await page.getByRole('button', { name: 'Block advertiser' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Add your property' })).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Blocked users' }).click();
  await page.getByRole('button', { name: 'Unblock Fahad' }).click();
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await page.goBack();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByText('SAR 2,000,000')).toBeVisible();
});

test("Details leads to the advertiser's other listings", async ({ openApp }) => {
  const advertiser = await createUser({ displayName: 'Fahad' });
  const listing = await createListing(advertiser);
  await createListing(advertiser, { type: 'duplex' });
  await createListing(await createUser(), { type: 'apartment' });
  const page = await openApp({ path: `/listings/${listing.id}` });

  await page.getByRole('link', { name: 'Fahad' }).click();

  await expect(page.getByRole('link', { name: /for sale in/ })).toContainText(['Duplex', 'Villa']);
  await expect(page.getByRole('link', { name: /Apartment/ })).toBeHidden();
});
