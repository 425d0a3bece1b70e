import { buildFormValues } from '@/testing/listingForm';

import { listingFormSchema } from '../schema';
import { EMPTY_FORM_VALUES } from '../values';

function getErrors(values) {
  const issues = listingFormSchema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

it.each([
  [{ priceSar: '٤٥٬٠٠٠' }, { priceSar: 45_000 }],
  [{ priceSar: '1,000,000,000' }, { priceSar: 1_000_000_000 }],
  [{ areaM2: '١٢٧٫٣٨' }, { areaM2: 127 }],
  [{ bedrooms: 0 }, { bedrooms: 0 }],
  [{ purpose: 'sale', rentPeriod: 'monthly' }, { rentPeriod: null }],
  [{ purpose: 'rent', rentPeriod: 'monthly' }, { rentPeriod: 'monthly' }],
  [
    { type: 'land', bedrooms: 3, bathrooms: null },
    { bedrooms: null, bathrooms: null },
  ],
  [{ adLicenseNumber: ' ٧٢٠٠ ١٢٣٤٥٦ ' }, { adLicenseNumber: '7200123456' }],
  [{ adLicenseNumber: ' ' }, { adLicenseNumber: null }],
  [{ photoIds: ['b', 'a'], videoId: 'c' }, { mediaIds: ['b', 'a', 'c'] }],
])('converts %j to %j', (values, expectedFields) => {
  expect(listingFormSchema.parse(buildFormValues(values))).toMatchObject(expectedFields);
});

it.each([
  ['priceSar', '0', 'priceRange'],
  ['priceSar', '1000000001', 'priceRange'],
  ['priceSar', '45.000', 'ambiguousNumber'],
  ['priceSar', '-5', 'invalidNumber'],
  ['areaM2', '9', 'areaRange'],
  ['areaM2', '1000001', 'areaRange'],
  ['bedrooms', null, 'bedroomsRequired'],
  ['bedrooms', 21, 'roomRange'],
  ['bathrooms', 0, 'bathroomsRequired'],
  ['photoIds', [], 'photoRequired'],
  ['pin', { lat: 0, lng: 0, isUncovered: true }, 'areaNotCovered'],
  ['adLicenseNumber', 'رخصة', 'licenseInvalid'],
])('rejects %s %j with %s', (name, value, expectedMessage) => {
  expect(getErrors(buildFormValues({ [name]: value }))).toEqual({ [name]: expectedMessage });
});

it.each([
  [2000, {}],
  [2001, { description: 'descriptionTooLong' }],
])('counts %i emoji as that many characters', (length, expectedErrors) => {
  expect(getErrors(buildFormValues({ description: '🏠'.repeat(length) }))).toEqual(expectedErrors);
});

it('applies the room rules while later steps are unanswered', () => {
  expect(getErrors({ ...EMPTY_FORM_VALUES, type: 'villa' })).toMatchObject({
    bedrooms: 'bedroomsRequired',
    bathrooms: 'bathroomsRequired',
  });
});
