import { screen } from 'expo-router/testing-library';

import { buildListing } from '@/testing/builders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import {
  advanceTime,
  buildVideoListings,
  emitPlaybackTimes,
  mockFullPageCards,
  renderFeed,
  scrollToCard,
} from '@/testing/feedActions';

describe('a video card', () => {
  const [listing] = buildVideoListings(1);

  it.each([
    ['one view after 2 s of playback', [1, 2, 3, 4, 5], 1],
    ['one view when a short video loops past 2 s', [0.5, 1, 0, 0.5, 1], 1],
    ['no view before 2 s of playback', [1, 1.9], 0],
    ['no view for a seek', [0.5, 20, 20.5], 0],
  ])('records %s', async (_name, playbackTimes, expectedViewCount) => {
    const recordView = mockRoute(`POST /listings/${listing.id}/view`);
    await renderFeed([listing]);

    await emitPlaybackTimes(playbackTimes);
    await advanceTime(5_000);

    expect(recordView).toHaveBeenCalledTimes(expectedViewCount);
  });
});

describe('a photo card', () => {
  const listing = buildListing();

  it('records a view after 2 s on screen', async () => {
    const recordView = mockRoute(`POST /listings/${listing.id}/view`);
    await renderFeed([listing]);

    await advanceTime(2_000);

    expect(recordView).toHaveBeenCalledTimes(1);
  });

  it('records no view when it is swiped away earlier', async () => {
    const recordView = mockRoute(`POST /listings/${listing.id}/view`);
    await renderFeed([listing, buildListing()]);

    await scrollToCard(1);
    await advanceTime(5_000);

    expect(recordView).not.toHaveBeenCalled();
  });

  it('records a view for its own listing after it is recycled', async () => {
    const listings = Array.from({ length: 10 }, () => buildListing());
    const viewRoutes = listings.map(({ id }) => mockRoute(`POST /listings/${id}/view`));
    const layoutSpy = mockFullPageCards();
    await renderFeed(listings);
    const initialCards = screen.getAllByTestId('feed-card', { includeHiddenElements: true });

    for (let index = 1; index <= 8; index++) await scrollToCard(index);
    await advanceTime(2_000);
    layoutSpy.mockRestore();

    const viewCounts = viewRoutes.map((recordView) => recordView.mock.calls.length);
    expect(initialCards.includes(screen.getByTestId('feed-card'))).toBe(true);
    expect(viewCounts).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 1, 0]);
  });

  it('shows no error when the view request fails', async () => {
    mockRoute(`POST /listings/${listing.id}/view`, buildErrorResponse(500, 'server_error'));
    await renderFeed([listing]);

    await advanceTime(2_500);

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
