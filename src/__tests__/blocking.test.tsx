import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildUser } from '@/testing/builders';
import { mockRoute, NETWORK_FAILURE } from '@/testing/fakeApi';
import { mockAdvertiser } from '@/testing/moderationRoutes';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp } from '@/testing/renderApp';

async function confirmBlock(label) {
  await pressByRole('button', 'Report or block');
  await pressByRole('button', label);
  await pressByRole('button', 'Block');
}

it('leaves Details after blocking its advertiser', async () => {
  const { listing } = mockAdvertiser();
  await renderApp(`/listings/${listing.id}`, { user: buildUser() });

  await confirmBlock('Block advertiser');

  expect(await screen.findByText('User blocked.')).toBeOnTheScreen();
  expect(screen).toHavePathname('/');
});

it('stays on the next screen when a block succeeds after leaving Details', async () => {
  const { advertiser, listing } = mockAdvertiser();
  let respond;
  mockRoute(`PUT /blocks/${advertiser.id}`, () => new Promise((resolve) => (respond = resolve)));
  await renderApp(`/listings/${listing.id}`, { user: buildUser() });
  await confirmBlock('Block advertiser');
  await act(async () => router.navigate('/account/blocked'));

  await act(async () => respond());

  await screen.findByText('User blocked.');
  expect(screen).toHavePathname('/account/blocked');
});

it("replaces an advertiser's listings with the blocked state", async () => {
  const { advertiser } = mockAdvertiser();
  await renderApp(`/advertisers/${advertiser.id}`, { user: buildUser() });

  await confirmBlock('Block user');

  expect(await screen.findByText('You blocked this advertiser')).toBeOnTheScreen();
});

it("restores an advertiser's listings on Unblock", async () => {
  const { advertiser } = mockAdvertiser({ isBlocked: true });
  await renderApp(`/advertisers/${advertiser.id}`, { user: buildUser() });

  await pressByRole('button', 'Unblock');

  expect(await screen.findByText('Villa for sale in Al Narjis')).toBeOnTheScreen();
});

describe('the blocked list', () => {
  it('removes a user on Unblock', async () => {
    mockAdvertiser({ isBlocked: true });
    await renderApp('/account/blocked', { user: buildUser() });

    await pressByRole('button', 'Unblock Khalid Homes');

    expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  });

  it('keeps the user and offers Retry when the request fails', async () => {
    const { advertiser } = mockAdvertiser({ isBlocked: true });
    mockRoute(`DELETE /blocks/${advertiser.id}`, NETWORK_FAILURE);
    await renderApp('/account/blocked', { user: buildUser() });

    await pressByRole('button', 'Unblock Khalid Homes');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('Khalid Homes')).toBeOnTheScreen();
  });

  it('asks a guest to sign in', async () => {
    await renderApp('/account/blocked');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
