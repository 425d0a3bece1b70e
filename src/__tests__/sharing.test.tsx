import { screen } from 'expo-router/testing-library';

import { mockAdvertiser } from '@/testing/moderationRoutes';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp } from '@/testing/renderApp';

it.each([
  ['en', 'Share', 'Villa for sale in Al Narjis\nSAR 2,000,000'],
  ['ar', 'مشاركة', 'فيلا للبيع في النرجس\n2,000,000 ر.س'],
])('shares the title, price and link in locale %s', async (locale, label, expectedText) => {
  const { listing } = mockAdvertiser();
  const { adapters } = await renderApp(`/listings/${listing.id}`, { settings: { locale } });

  await pressByRole('button', label);

  expect(adapters.shareSheet.shareMessage).toHaveBeenCalledWith(
    `${expectedText}\nhttps://api.laqta.test/l/${listing.id}?lang=${locale}`,
  );
});

it('shows an error when the share sheet fails', async () => {
  const { listing } = mockAdvertiser();
  const { adapters } = await renderApp(`/listings/${listing.id}`);
  adapters.shareSheet.shareMessage.mockRejectedValue(new Error('no activity'));

  await pressByRole('button', 'Share');

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

it('opens Details from a shared link', async () => {
  const { listing } = mockAdvertiser();

  await renderApp(`/l/${listing.id}?lang=ar`);

  expect(await screen.findByText(listing.description)).toBeOnTheScreen();
  expect(screen).toHavePathname(`/listings/${listing.id}`);
});
