import { i18n } from '@/i18n';
import { createFormatters } from '@/lib/formatters';
import { buildListing } from '@/testing/builders';

import { createListingFormatters } from '../listingFormatters';

function getFormatters(locale) {
  return createListingFormatters(i18n.getFixedT(locale), createFormatters(locale, 'latin'));
}

it.each([
  ['ar', 1_250_000, '1.25 مليون'],
  ['en', 1_250_000, '1.25M'],
  ['en', 45_000, '45K'],
  ['en', 999_900, '1M'],
  ['en', 1_000_000_000, '1B'],
])('abbreviates a price in %s: %d is %s', (locale, priceSar, expected) => {
  expect(getFormatters(locale).formatCompactPrice(priceSar)).toBe(expected);
});

it('appends the period to a rent', () => {
  const listing = buildListing({ priceSar: 45_000, rentPeriod: 'yearly' });

  expect(getFormatters('ar').formatListingPrice(listing)).toBe('45,000 ر.س سنوياً');
});

it('generates a title from the type, purpose and district', () => {
  expect(getFormatters('en').formatListingTitle(buildListing())).toBe(
    'Villa for sale in Al Narjis',
  );
});
