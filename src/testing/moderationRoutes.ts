import { buildListing, buildPage } from './builders';
import { mockRoute } from './fakeApi';

/** Serves one advertiser with one listing. Each response follows the current state of the block. */
export function mockAdvertiser({ isBlocked = false } = {}) {
  const listing = buildListing();
  const advertiser = listing.owner;
  const block = { id: '1', user: advertiser, createdAt: '2027-01-05T09:00:00Z' };

  mockRoute(`GET /users/${advertiser.id}`, () => ({
    ...advertiser,
    activeListingCount: 1,
    isBlocked,
  }));
  mockRoute(`GET /listings/${listing.id}`, listing);
  mockRoute('GET /blocks', () => buildPage(isBlocked ? [block] : []));
  mockRoute(`PUT /blocks/${advertiser.id}`, () => void (isBlocked = true));
  mockRoute(`DELETE /blocks/${advertiser.id}`, () => void (isBlocked = false));
  const listingsHandler = mockRoute('GET /listings', () => buildPage(isBlocked ? [] : [listing]));
  return { advertiser, listing, listingsHandler };
}
