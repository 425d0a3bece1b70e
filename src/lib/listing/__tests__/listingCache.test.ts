import { queryClient } from '@/lib/queryClient';
import { buildListing, buildPage } from '@/testing/builders';

import { findCachedListing, updateCachedListing } from '../listingCache';

const listing = buildListing();
const otherListing = buildListing();
const FEED_KEY = ['listings', 'feed'];
const DETAIL_KEY = ['listings', 'detail', listing.id];

function markFavourite() {
  updateCachedListing(listing.id, (cached) => ({ ...cached, isFavourite: true }));
}

function getFeedListings() {
  return queryClient.getQueryData(FEED_KEY).pages[0].results;
}

beforeEach(() => {
  const feed = { pages: [buildPage([listing, otherListing])], pageParams: [undefined] };
  queryClient.setQueryData(FEED_KEY, feed, { updatedAt: 1 });
  queryClient.setQueryData(['listings', 'count'], { listingCount: 2 });
});

it('updates a listing in pages and on its own', () => {
  queryClient.setQueryData(DETAIL_KEY, listing);

  markFavourite();

  expect(getFeedListings()[0].isFavourite).toBe(true);
  expect(queryClient.getQueryData(DETAIL_KEY).isFavourite).toBe(true);
});

it('keeps the identity of other listings', () => {
  markFavourite();

  expect(getFeedListings()[1]).toBe(otherListing);
});

it('leaves an invalidated query invalidated', async () => {
  await queryClient.invalidateQueries();

  markFavourite();

  expect(queryClient.getQueryState(FEED_KEY).isInvalidated).toBe(true);
});

it('updates the result of a fetch that was in flight', async () => {
  const fetching = queryClient.fetchQuery({ queryKey: DETAIL_KEY, queryFn: async () => listing });

  markFavourite();
  await fetching;

  expect(queryClient.getQueryData(DETAIL_KEY).isFavourite).toBe(true);
});

it('finds the most recently fetched copy', () => {
  queryClient.setQueryData(DETAIL_KEY, { ...listing, priceSar: 5 });

  expect(findCachedListing(listing.id).priceSar).toBe(5);
});
