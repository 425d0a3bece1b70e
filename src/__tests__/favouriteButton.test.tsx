import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { ListingList } from '@/components/listing/ListingList';
import { useListingFeed } from '@/hooks/listing/useListingFeed';
import { findCachedListing } from '@/lib/listing/listingCache';
import { buildListing, buildPage, buildUser } from '@/testing/builders';
import { mockRoute, NETWORK_FAILURE } from '@/testing/fakeApi';
import { pressByRole } from '@/testing/pressByRole';
import { renderInApp } from '@/testing/renderApp';
import { signInAs } from '@/testing/signInSteps';
import { advanceTime } from '@/testing/timers';

const ADD_LABEL = 'Add to favourites';
const REMOVE_LABEL = 'Remove from favourites';
const user = buildUser();
const listing = buildListing({ likeCount: 3 });
let putFavourite;
let deleteFavourite;

function Results() {
  return <ListingList query={useListingFeed({})} emptyState={null} />;
}

function respondAfterDelay(response) {
  return () => new Promise((resolve) => setTimeout(resolve, 10_000, response));
}

beforeEach(() => {
  mockRoute('GET /listings', buildPage([listing]));
  putFavourite = mockRoute(`PUT /favourites/${listing.id}`);
  deleteFavourite = mockRoute(`DELETE /favourites/${listing.id}`);
});

it('fills the heart and raises likeCount before the server answers', async () => {
  putFavourite.mockImplementation(respondAfterDelay());
  await renderInApp(<Results />, { user });

  await pressByRole('button', ADD_LABEL);

  await screen.findByRole('button', { name: REMOVE_LABEL });
  expect(findCachedListing(listing.id).likeCount).toBe(4);
  await advanceTime(10_000);
});

it('sends two quick taps in order', async () => {
  putFavourite.mockImplementation(respondAfterDelay());
  await renderInApp(<Results />, { user });

  await pressByRole('button', ADD_LABEL);
  await pressByRole('button', REMOVE_LABEL);
  await screen.findByRole('button', { name: ADD_LABEL });
  expect(deleteFavourite).not.toHaveBeenCalled();
  await advanceTime(10_000);

  expect(deleteFavourite).toHaveBeenCalledTimes(1);
});

it('rolls back a failed save', async () => {
  putFavourite.mockReturnValue(NETWORK_FAILURE);
  await renderInApp(<Results />, { user });

  await pressByRole('button', ADD_LABEL);

  await screen.findByRole('button', { name: 'Retry' });
  expect(findCachedListing(listing.id)).toEqual(listing);
});

it('rolls back to the saved state after two failed taps', async () => {
  putFavourite.mockImplementation(respondAfterDelay(NETWORK_FAILURE));
  deleteFavourite.mockReturnValue(NETWORK_FAILURE);
  await renderInApp(<Results />, { user });

  await pressByRole('button', ADD_LABEL);
  await pressByRole('button', REMOVE_LABEL);
  await advanceTime(10_000);

  expect(findCachedListing(listing.id)).toEqual(listing);
});

it('answers "You\'re offline" without a request', async () => {
  await renderInApp(<Results />, { user });
  await screen.findByRole('button', { name: ADD_LABEL });
  act(() => onlineManager.setOnline(false));

  await pressByRole('button', ADD_LABEL);

  expect(await screen.findByRole('alert')).toHaveTextContent("You're offline");
  expect(putFavourite).not.toHaveBeenCalled();
});

it("carries out a guest's tap after sign-in", async () => {
  await renderInApp(<Results />);
  await pressByRole('button', ADD_LABEL);

  await signInAs(user);

  await screen.findByRole('button', { name: REMOVE_LABEL });
  expect(putFavourite).toHaveBeenCalledTimes(1);
});

it('refuses the tap of a guest who signs in as the owner', async () => {
  await renderInApp(<Results />);
  await pressByRole('button', ADD_LABEL);

  await signInAs(buildUser({ id: listing.ownerId }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/your own listing/);
  expect(putFavourite).not.toHaveBeenCalled();
});
