import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useDraftStore } from '@/store/useDraftStore';
import { useToastStore } from '@/store/useToastStore';
import { buildListing, buildPage, buildPhoto, buildUser } from '@/testing/builders';
import { buildErrorResponse, mockRoute, NETWORK_FAILURE } from '@/testing/fakeApi';
import { mockMediaApi } from '@/testing/fakeMediaApi';
import { renderDraft } from '@/testing/listingForm';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp } from '@/testing/renderApp';
import { advanceTime } from '@/testing/timers';

let api;
beforeEach(() => {
  api = mockMediaApi();
});

function getBodies(handler) {
  return handler.mock.calls.map(([request]) => request.body);
}

describe('publishing', () => {
  it('attaches uploads that are still running or queued', async () => {
    api.onChunk.mockReturnValue(new Promise(() => {}));
    const { photoIds, videoId } = await renderDraft({ uploads: [{}, {}, { kind: 'video' }] });

    await pressByRole('button', 'Publish');

    expect(getBodies(api.createListing)).toMatchObject([
      { priceSar: 850_000, mediaIds: [...photoIds, videoId] },
    ]);
    await waitFor(() => expect(screen).toHavePathname('/my-listings'));
  });

  it('does not skip Review when Next is tapped twice', async () => {
    await renderDraft({ step: 'contact' });

    await pressByRole('button', 'Next');
    await pressByRole('button', 'Publish');

    expect(api.createListing).not.toHaveBeenCalled();
  });

  it('deletes the draft', async () => {
    await renderDraft();

    await pressByRole('button', 'Publish');

    expect(useDraftStore.getState().drafts).toEqual([]);
  });

  it('shows the listing in My listings at once, whichever filter was selected', async () => {
    await renderDraft({ path: '/my-listings' });
    await pressByRole('radio', 'Drafts (1)');
    await pressByRole('button', 'Continue');
    mockRoute('GET /me/listings', () => new Promise(() => {}));

    await pressByRole('button', 'Publish');

    expect(await screen.findByRole('link', { name: /850,000, Processing$/ })).toBeOnTheScreen();
  });

  it('does not offer to discard the draft during the request', async () => {
    await renderDraft();
    api.createListing.mockReturnValue(new Promise(() => {}));
    await pressByRole('button', 'Publish');

    await act(async () => router.back());

    expect(
      await screen.findByRole('button', { name: 'Discard', disabled: true }),
    ).toBeOnTheScreen();
  });

  it('reports a refusal that arrives after the form has closed', async () => {
    let sendResponse;
    await renderDraft();
    api.createListing.mockReturnValue(new Promise((resolve) => (sendResponse = resolve)));
    await pressByRole('button', 'Publish');
    await act(async () => router.back());
    await pressByRole('button', 'Keep draft');

    await act(async () => sendResponse(buildErrorResponse(422, 'area_not_covered')));

    expect(await screen.findByText(/Its draft is in My listings/)).toBeOnTheScreen();
  });

  it('repeats the same listing id when pressed again', async () => {
    const { listingId } = await renderDraft();
    api.createListing.mockReturnValueOnce(NETWORK_FAILURE);

    await pressByRole('button', 'Publish');
    await pressByRole('button', 'Publish');

    expect(getBodies(api.createListing)).toMatchObject([{ id: listingId }, { id: listingId }]);
  });

  it('answers "You\'re offline" without a connection', async () => {
    onlineManager.setOnline(false);
    await renderDraft();

    await pressByRole('button', 'Publish');

    expect(useToastStore.getState().toast.message).toBe("You're offline");
    expect(api.createListing).not.toHaveBeenCalled();
  });

  it('returns to the media step while a file has failed', async () => {
    await renderDraft();
    api.updateAllMedia({ state: 'failed', errorCode: 'unreadable_file' });
    await advanceTime(3_000);

    await pressByRole('button', 'Publish');

    expect(screen.getByText('Retry or remove the file that failed.')).toBeOnTheScreen();
  });

  it.each([
    ['area_not_covered', undefined, "This area isn't covered yet"],
    ['validation_error', { adLicenseNumber: ['required'] }, 'Enter the ad licence number.'],
    ['validation_error', { priceSar: ['max_value'] }, /wasn't accepted/],
  ])('leads a 422 %s %j to its field', async (code, fields, expectedMessage) => {
    await renderDraft();
    api.createListing.mockReturnValue(buildErrorResponse(422, code, { fields }));

    await pressByRole('button', 'Publish');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  const user = buildUser();
  const listing = buildListing({ ownerId: user.id });

  async function savePrice() {
    mockRoute(`GET /listings/${listing.id}`, listing);
    await renderApp(`/listings/${listing.id}/edit`, { user });
    fireEvent.changeText(await screen.findByLabelText('Sale price'), '1,900,000');
    await pressByRole('button', 'Save');
  }

  it('opens from Details, whose copy of the listing is still fresh', async () => {
    mockRoute(`GET /listings/${listing.id}`, listing);
    await renderApp(`/listings/${listing.id}`, { user });

    await pressByRole('button', 'Edit');

    expect(await screen.findByLabelText('Sale price')).toBeOnTheScreen();
  });

  it('sends only the changed fields, with the version that it started from', async () => {
    const updateListing = mockRoute(`PATCH /listings/${listing.id}`, listing);

    await savePrice();

    expect(getBodies(updateListing)).toEqual([
      { priceSar: 1_900_000, expectedUpdatedAt: listing.updatedAt },
    ]);
  });

  it('includes a change made after a failure in the Retry', async () => {
    const updateListing = mockRoute(`PATCH /listings/${listing.id}`, listing);
    updateListing.mockReturnValueOnce(buildErrorResponse(500, 'server_error'));
    await savePrice();
    await advanceTime(0);
    fireEvent.changeText(screen.getByLabelText('Sale price'), '1,800,000');

    await pressByRole('button', 'Retry');

    expect(getBodies(updateListing)[1]).toMatchObject({ priceSar: 1_800_000 });
  });

  it('updates the card in My listings without fetching the list again', async () => {
    const fetchList = mockRoute('GET /me/listings', buildPage([listing]));
    mockRoute(`GET /listings/${listing.id}`, listing);
    mockRoute(`PATCH /listings/${listing.id}`, { ...listing, priceSar: 1_900_000 });
    await renderApp('/my-listings', { user });
    await pressByRole('button', 'Edit');

    await pressByRole('button', 'Save');

    expect(await screen.findByRole('link', { name: /1,900,000/ })).toBeOnTheScreen();
    expect(fetchList).toHaveBeenCalledTimes(1);
  });

  it('saves over a newer version only after a confirmation', async () => {
    const updateListing = mockRoute(`PATCH /listings/${listing.id}`, listing);
    updateListing.mockReturnValueOnce(buildErrorResponse(409, 'listing_modified'));
    await savePrice();

    await pressByRole('button', 'Save my changes');

    expect(getBodies(updateListing)[1]).toEqual({ priceSar: 1_900_000 });
  });

  it("does not open another user's listing", async () => {
    mockRoute(`GET /listings/${listing.id}`, listing);

    await renderApp(`/listings/${listing.id}/edit`, { user: buildUser() });

    expect(await screen.findByText("We couldn't find that page")).toBeOnTheScreen();
  });

  it('removes a failed photo from My listings', async () => {
    const media = [buildPhoto(), buildPhoto({ state: 'failed', errorCode: 'unreadable_file' })];
    mockRoute('GET /me/listings', buildPage([{ ...listing, media }]));
    const updateListing = mockRoute(`PATCH /listings/${listing.id}`, listing);
    await renderApp('/my-listings', { user });

    await pressByRole('button', 'Remove Photo 2');

    expect(getBodies(updateListing)).toMatchObject([{ mediaIds: [media[0].id] }]);
  });
});
