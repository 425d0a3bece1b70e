import { callApi, createListing, createUser, expect, test } from './support';

test('deleting an account signs out and removes its listing and files', async ({
  openApp,
  request,
}) => {
  const owner = await createUser();
  const seeker = await createUser();
  const listing = await createListing(owner);
  const fetchPhotoStatus = async () => (await request.get(String(listing.media[0]?.url))).status();
  await callApi('PUT', `/favourites/${listing.id}`, { user: seeker });
  expect(await fetchPhotoStatus()).toBe(200);
  const page = await openApp({ user: owner, path: '/profile' });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(fetchPhotoStatus).toBe(404);
  const seekerPage = await openApp({ user: seeker, path: '/favourites' });
  await expect(seekerPage.getByText('No longer available')).toBeVisible();
});
