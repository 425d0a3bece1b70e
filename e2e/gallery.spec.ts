import { createListing, createUser, expect, test } from './support';

test('a double tap zooms a photo in, and another zooms it out', async ({ openApp }) => {
  const listing = await createListing(await createUser());
  const page = await openApp({ path: `/listings/${listing.id}/gallery` });
  const photo = page.getByTestId('zoomable-photo');

  await photo.dblclick();
  await expect(photo).toHaveCSS('transform', /^matrix\(2\.5,/);
  await photo.dblclick();

  await expect(photo).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
});
