import { callApi, createListing, createUser, expect, test } from './support';

async function fetchFeedSize() {
  return (await callApi('GET', '/listings')).results.length;
}

test('an owner pauses, resumes and deletes a listing', async ({ openApp }) => {
  const owner = await createUser();
  await createListing(owner);
  const page = await openApp({ user: owner, path: '/my-listings' });

  await page.getByRole('button', { name: 'Pause', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'Paused (1)' })).toBeVisible();
  expect(await fetchFeedSize()).toBe(0);

  await page.getByRole('button', { name: 'Resume', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'Active (1)' })).toBeVisible();
  expect(await fetchFeedSize()).toBe(1);

  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('button', { name: 'Delete listing' }).click();
  await expect(page.getByText('No listings yet')).toBeVisible();
  expect(await fetchFeedSize()).toBe(0);
});

test('Stats shows today’s view and like, and a touch selects another day', async ({ openApp }) => {
  const [owner, seeker] = await Promise.all([createUser(), createUser()]);
  const listing = await createListing(owner);
  await callApi('POST', `/listings/${listing.id}/view`, { user: seeker });
  await callApi('PUT', `/favourites/${listing.id}`, { user: seeker });
  const page = await openApp({ user: owner, path: '/my-listings' });

  await page.getByRole('link', { name: 'Stats, 1 view, 1 like' }).click();
  const chart = page.getByRole('slider', { name: 'Daily views' });
  await expect(chart).toHaveAttribute('aria-valuetext', 'Today: 1 view');

  await chart.click();
  await expect(chart).toHaveAttribute('aria-valuetext', /^\d+ \w+: No views$/);
});
