import { onlineManager } from '@tanstack/react-query';
import { act, screen } from 'expo-router/testing-library';

import { EMPTY_FORM_VALUES } from '@/lib/listing-form/values';
import { saveDraft } from '@/store/useDraftStore';
import { buildListing, buildPage, buildPhoto, buildUser } from '@/testing/builders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp } from '@/testing/renderApp';
import { advanceTime } from '@/testing/timers';

const user = buildUser();
const TITLE = 'Villa for sale in Al Narjis';

async function renderMyListings(...listings) {
  const filterByStatus = (status) => listings.filter((listing) => listing.status === status);
  mockRoute('GET /me/listings/totals', {
    listingCount: listings.length,
    activeCount: filterByStatus('active').length,
    processingCount: filterByStatus('processing').length,
    pausedCount: filterByStatus('paused').length,
  });
  const listHandler = mockRoute('GET /me/listings', ({ params }) =>
    buildPage(params.status ? filterByStatus(params.status) : listings),
  );
  await renderApp('/my-listings', { user });
  return listHandler;
}

function saveEmptyDraft() {
  saveDraft({ userId: user.id, listingId: 'draft', values: EMPTY_FORM_VALUES, editBaseline: null });
}

it('asks a guest to sign in', async () => {
  await renderApp('/my-listings');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('offers to add a property when there are no listings', async () => {
  await renderMyListings();

  expect(await screen.findByRole('button', { name: 'Add your property' })).toBeOnTheScreen();
});

it('lists a draft instead of the empty state', async () => {
  saveEmptyDraft();
  await renderMyListings();

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
  expect(screen.queryByText('No listings yet')).toBeNull();
});

it('lists a draft while offline with no cached listings', async () => {
  saveEmptyDraft();
  onlineManager.setOnline(false);
  await renderMyListings();

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
});

it('offers Retry instead of the empty state when the list fails to load', async () => {
  mockRoute('GET /me/listings', buildErrorResponse(500, 'server_error'));
  await renderApp('/my-listings', { user });

  await advanceTime(2_000);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('opens Stats from the views and likes of a card', async () => {
  const listing = buildListing({ viewCount: 1204, likeCount: 1 });
  await renderMyListings(listing);

  await pressByRole('link', 'Stats, 1,204 views, 1 like');

  expect(screen).toHavePathname(`/listings/${listing.id}/stats`);
});

it('filters by status', async () => {
  await renderMyListings(buildListing(), buildListing({ type: 'shop', status: 'paused' }));

  await pressByRole('radio', 'Paused (1)');

  expect(await screen.findByText('Shop for sale in Al Narjis')).toBeOnTheScreen();
  expect(screen.queryByText(TITLE)).toBeNull();
});

it.each([
  ['Pause', 'active', 'paused', 'Resume'],
  ['Resume', 'paused', 'active', 'Pause'],
])('applies %s without fetching the list again', async (action, status, nextStatus, nextAction) => {
  const listing = buildListing({ status });
  const patchHandler = mockRoute(`PATCH /listings/${listing.id}`, {
    ...listing,
    status: nextStatus,
  });
  const listHandler = await renderMyListings(listing);

  await pressByRole('button', action);

  expect(await screen.findByRole('button', { name: nextAction })).toBeOnTheScreen();
  expect(patchHandler.mock.calls[0][0].body).toEqual({ status: nextStatus });
  expect(listHandler).toHaveBeenCalledTimes(1);
});

it('removes a paused listing from the Active filter', async () => {
  const listing = buildListing();
  mockRoute(`PATCH /listings/${listing.id}`, { ...listing, status: 'paused' });
  await renderMyListings(listing);
  await pressByRole('radio', 'Active (1)');

  await pressByRole('button', 'Pause');

  expect(await screen.findByText('No active listings')).toBeOnTheScreen();
});

it('asks for an edit when a field rule blocks Resume', async () => {
  const listing = buildListing({ status: 'paused' });
  mockRoute(`PATCH /listings/${listing.id}`, buildErrorResponse(422, 'validation_error'));
  await renderMyListings(listing);

  await pressByRole('button', 'Resume');

  expect(await screen.findByText(/before you resume it/)).toBeOnTheScreen();
});

it('removes the card when Pause finds the listing deleted', async () => {
  const listing = buildListing();
  mockRoute(`PATCH /listings/${listing.id}`, buildErrorResponse(404, 'not_found'));
  await renderMyListings(listing);

  await pressByRole('button', 'Pause');

  expect(await screen.findByText('No listings yet')).toBeOnTheScreen();
});

it('sends no Pause request while offline', async () => {
  const listing = buildListing();
  const patchHandler = mockRoute(`PATCH /listings/${listing.id}`);
  await renderMyListings(listing);
  await screen.findByText(TITLE);
  act(() => onlineManager.setOnline(false));

  await pressByRole('button', 'Pause');
  await advanceTime(0);

  expect(patchHandler).not.toHaveBeenCalled();
});

describe('Delete', () => {
  async function confirmDeletion(response) {
    const listing = buildListing();
    mockRoute(`DELETE /listings/${listing.id}`, response);
    await renderMyListings(listing);
    await pressByRole('button', 'Delete');
    await pressByRole('button', 'Delete listing');
  }

  it.each([
    ['the server deletes it', undefined],
    ['it was already deleted', buildErrorResponse(404, 'not_found')],
  ])('removes the card when %s', async (_condition, response) => {
    await confirmDeletion(response);

    expect(await screen.findByText('No listings yet')).toBeOnTheScreen();
  });

  it('keeps the card and offers Retry after a server error', async () => {
    await confirmDeletion(buildErrorResponse(500, 'server_error'));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });
});

describe('a processing listing', () => {
  it('turns active without a refresh', async () => {
    const listing = buildListing({
      status: 'processing',
      media: [buildPhoto({ state: 'uploading' })],
    });
    mockRoute(`GET /listings/${listing.id}`, listing);
    await renderMyListings(listing);
    await screen.findByRole('link', { name: /Processing$/ });

    mockRoute(`GET /listings/${listing.id}`, {
      ...listing,
      status: 'active',
      media: [buildPhoto()],
    });
    await advanceTime(3_000);

    expect(await screen.findByRole('link', { name: /Active$/ })).toBeOnTheScreen();
  });

  it('is not polled once its media has failed', async () => {
    const failedPhoto = buildPhoto({ state: 'failed', errorCode: 'unreadable_file' });
    const listing = buildListing({ status: 'processing', media: [failedPhoto] });
    const detailHandler = mockRoute(`GET /listings/${listing.id}`, listing);
    await renderMyListings(listing);
    await screen.findByText(TITLE);

    await advanceTime(10_000);

    expect(detailHandler).not.toHaveBeenCalled();
  });
});
