import { createListing, createUser, expect, test } from './support';

test.beforeEach(async () => {
  const owner = await createUser();
  await Promise.all([
    createListing(owner, { type: 'villa', priceSar: 2_000_000 }),
    createListing(owner, {
      type: 'apartment',
      purpose: 'rent',
      rentPeriod: 'yearly',
      priceSar: 60_000,
    }),
    createListing(owner, { type: 'land', priceSar: 1_500_000, bedrooms: null, bathrooms: null }),
  ]);
});

test('acceptance 4: type, purpose and price return exactly the villa', async ({ openApp }) => {
  const page = await openApp({ path: '/search' });

  await page.getByRole('checkbox', { name: 'Villa' }).click();
  await page.getByRole('radio', { name: 'Sale' }).click();
  await page.getByRole('textbox', { name: 'Minimum price' }).fill('1,000,000');
  await page.getByRole('textbox', { name: 'Maximum price' }).fill('3,000,000');
  await page.getByRole('button', { name: 'Show 1 result' }).click();

  await expect(page.getByRole('link')).toHaveText([/SAR\s2,000,000.*Villa for sale/]);
});

test('sorted results keep their order in the feed view', async ({ openApp }) => {
  const page = await openApp({ path: '/search' });
  await page.getByRole('button', { name: 'Show 3 results' }).click();

  await page.getByRole('button', { name: 'Sort by: Newest' }).click();
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await expect(page.getByRole('link')).toHaveText([/60,000/, /1,500,000/, /2,000,000/]);
  await page.getByRole('button', { name: 'Videos' }).click();

  await expect(page.getByText('SAR 60,000')).toBeInViewport();
  await expect(page.getByText('SAR 1,500,000')).not.toBeInViewport();
});

test('the filter of Search drives the map and survives a restart', async ({ openApp }) => {
  const page = await openApp({ path: '/search' });
  const markers = page.getByTestId('map').getByRole('button');

  await page.getByRole('checkbox', { name: 'Land' }).click();
  await page.getByRole('button', { name: 'Show on map' }).click();
  await expect(markers).toHaveText(['1.5M']);
  await page.reload();

  await expect(markers).toHaveText(['1.5M']);
});
