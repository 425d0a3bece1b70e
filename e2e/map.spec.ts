import { createListing, createUser, expect, test } from './support';

const POSITION = { latitude: 24.7114, longitude: 46.6744 };
const KM_PER_LATITUDE_DEGREE = 111.195;

async function createListingToNorth(distanceKm: number, priceSar: number) {
  const lat = POSITION.latitude + distanceKm / KM_PER_LATITUDE_DEGREE;
  return createListing(await createUser(), { lat, lng: POSITION.longitude, priceSar });
}

test('acceptance 5: denied permission explains Nearby and offers a city', async ({ openApp }) => {
  await createListingToNorth(1, 1_000_000);
  const page = await openApp({ path: '/map', contextOptions: { permissions: [] } });

  await page.getByRole('checkbox', { name: 'Nearby' }).click();
  await expect(page.getByText('Location access is off')).toBeVisible();
  await page.getByRole('button', { name: 'Choose city' }).click();
  await page.getByRole('radio', { name: 'Riyadh' }).click();

  await expect(page.getByRole('heading', { name: 'Near central Riyadh' })).toBeVisible();
  await expect(page.getByRole('link')).toHaveText([/1,000,000/]);
});

test('acceptance 6: Nearby lists the 1 km listing before the 3 km one', async ({ openApp }) => {
  await createListingToNorth(1, 1_000_000);
  await createListingToNorth(3, 3_000_000);
  const contextOptions = { geolocation: POSITION, permissions: ['geolocation'] };
  const page = await openApp({ path: '/map', contextOptions });

  await page.getByRole('checkbox', { name: 'Nearby' }).click();

  await expect(page.getByRole('link')).toHaveText([/1\.0 km.*1,000,000/, /3\.0 km.*3,000,000/]);
});

test('a cluster splits into pins, and the card of a pin opens Details', async ({ openApp }) => {
  const [villa] = await Promise.all([
    createListingToNorth(0, 1_250_000),
    createListingToNorth(0.3, 3_000_000),
  ]);
  const page = await openApp({ path: '/map' });

  await page.getByRole('button', { name: '2 properties' }).click();
  await page.getByRole('button', { name: 'SAR 1,250,000' }).click();
  await page.getByRole('link', { name: /^Villa for sale/ }).click();

  await expect(page).toHaveURL(`/listings/${villa.id}`);
});

test('listings on one point open as a list', async ({ openApp }) => {
  await createListingToNorth(0, 1_000_000);
  await createListingToNorth(0, 3_000_000);
  const page = await openApp({ path: '/map' });

  await page.getByRole('button', { name: '2 properties' }).click();

  await expect(page.getByRole('link')).toHaveText([/3,000,000/, /1,000,000/]);
});
