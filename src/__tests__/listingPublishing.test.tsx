import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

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

  it('deletes the draft', async () => {
    await renderDraft();

    await pressByRole('button', 'Publish');

    expect(useDraftStore.getState().drafts).toEqual([]);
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

  it('sends only the changed fields, with the version that it started from', async () => {
    const updateListing = mockRoute(`PATCH /listings/${listing.id}`, listing);

    await savePrice();

    expect(getBodies(updateListing)).toEqual([
      { priceSar: 1_900_000, expectedUpdatedAt: listing.updatedAt },
    ]);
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
