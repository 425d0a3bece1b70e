import { buildListing } from '@/testing/builders';

import { hasLowestPricePerM2 } from '../comparison';

function rankListings(...overridesList) {
  const listings = overridesList.map((overrides) => buildListing(overrides));
  return listings.map((listing) => hasLowestPricePerM2(listing, listings));
}

it('compares monthly rent as yearly rent', () => {
  const monthly = { purpose: 'rent', rentPeriod: 'monthly', priceSar: 5_000 };
  const yearly = { purpose: 'rent', rentPeriod: 'yearly', priceSar: 50_000 };

  expect(rankListings(monthly, yearly)).toEqual([false, true]);
});

it('never ranks rent against a sale price', () => {
  const rent = { purpose: 'rent', rentPeriod: 'yearly', priceSar: 50_000 };

  expect(rankListings(rent, { areaM2: 400 }, { areaM2: 300 })).toEqual([false, true, false]);
});

it('marks both listings of a tie for lowest', () => {
  expect(rankListings({ areaM2: 400 }, { areaM2: 400 }, { areaM2: 300 })).toEqual([
    true,
    true,
    false,
  ]);
});

it('marks none when all prices are equal', () => {
  expect(rankListings({}, {})).toEqual([false, false]);
});
