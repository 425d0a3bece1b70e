import { dehydrate } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { queryClient } from '@/lib/queryClient';
import { persistOptions } from '@/lib/queryPersistence';
import { buildPage, buildUser } from '@/testing/builders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { mockAdvertiser } from '@/testing/moderationRoutes';
import { renderApp } from '@/testing/renderApp';

it('shows the name and the month of joining', async () => {
  const { advertiser } = mockAdvertiser();

  await renderApp(`/advertisers/${advertiser.id}`);

  expect(await screen.findByRole('heading', { name: 'Khalid Homes' })).toBeOnTheScreen();
  expect(screen.getByText('January 2026')).toBeOnTheScreen();
});

it("lists that advertiser's listings", async () => {
  const { advertiser, listingsHandler } = mockAdvertiser();

  await renderApp(`/advertisers/${advertiser.id}`);

  expect(await screen.findByText('Villa for sale in Al Narjis')).toBeOnTheScreen();
  expect(listingsHandler).toHaveBeenCalledWith(
    expect.objectContaining({ params: { ownerId: advertiser.id } }),
  );
});

it('leaves the offline storage to the feed', async () => {
  const { advertiser } = mockAdvertiser();
  await renderApp(`/advertisers/${advertiser.id}`);
  await screen.findByText('Villa for sale in Al Narjis');

  const { queries } = dehydrate(queryClient, persistOptions.dehydrateOptions);

  expect(queries.flatMap(({ queryKey }) => queryKey)).not.toContainEqual({
    ownerId: advertiser.id,
  });
});

it('shows the empty state without active listings', async () => {
  const { advertiser } = mockAdvertiser();
  mockRoute('GET /listings', buildPage([]));

  await renderApp(`/advertisers/${advertiser.id}`);

  expect(await screen.findByText('No active listings')).toBeOnTheScreen();
});

it("has no moderation menu on the user's own page", async () => {
  const { advertiser } = mockAdvertiser();

  await renderApp(`/advertisers/${advertiser.id}`, { user: buildUser({ id: advertiser.id }) });

  await screen.findByRole('heading', { name: 'Khalid Homes' });
  expect(screen.queryByRole('button', { name: 'Report or block' })).toBeNull();
});

it('shows a deleted account as unavailable', async () => {
  await renderApp(`/advertisers/${crypto.randomUUID()}`);

  expect(await screen.findByText('This account is no longer available')).toBeOnTheScreen();
});

it('shows the error state when the profile request fails', async () => {
  const { advertiser } = mockAdvertiser();
  mockRoute(`GET /users/${advertiser.id}`, buildErrorResponse(429, 'throttled'));

  await renderApp(`/advertisers/${advertiser.id}`);

  expect(await screen.findByText("We couldn't load this")).toBeOnTheScreen();
});
