import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { replaceFilter, useFilterStore } from '@/store/useFilterStore';
import { buildListing, buildPage } from '@/testing/builders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { mockCityRoutes } from '@/testing/geoBuilders';
import { renderApp } from '@/testing/renderApp';

const findButton = (name) => screen.findByRole('button', { name });

beforeEach(() => {
  mockCityRoutes();
  mockRoute('GET /listings', buildPage([buildListing()]));
  mockRoute('GET /listings/count', { listingCount: 1, isCapped: false });
});

it('requests the chosen sort with the filter', async () => {
  const handler = mockRoute('GET /listings', buildPage([buildListing()]));
  replaceFilter({ purpose: 'sale' });
  await renderApp('/results');

  fireEvent.press(await findButton('Sort by: Newest'));
  fireEvent.press(screen.getByRole('radio', { name: 'Lowest price' }));

  await waitFor(() =>
    expect(handler.mock.lastCall[0].params).toEqual({ purpose: 'sale', sort: 'price_asc' }),
  );
});

it.each([
  ['For rent', { purpose: 'rent' }, {}],
  ['Villa', { type: ['villa', 'land'] }, { type: ['land'] }],
  ['Riyadh', { cityId: 'riyadh', districtId: ['riyadh-qurtubah'] }, {}],
  ['Qurtubah', { cityId: 'riyadh', districtId: ['riyadh-qurtubah'] }, { cityId: 'riyadh' }],
  ['City', { cityId: 'disabled-city' }, {}],
  ['SAR 1,000 – 2,000', { priceMin: 1000, priceMax: 2000 }, {}],
  ['Up to 300 m²', { areaMax: 300, priceMin: 1 }, { priceMin: 1 }],
  ['5+ beds', { bedrooms: 5 }, {}],
])('removes the chip %s', async (label, filter, expectedFilter) => {
  replaceFilter(filter);
  await renderApp('/results');

  fireEvent.press(await findButton(`Remove filter: ${label}`));

  expect(useFilterStore.getState()).toEqual(expectedFilter);
});

it.each([
  ['Clear filters', { type: ['shop'] }],
  ['Add your property', {}],
])('offers %s when the filter %j matches nothing', async (expectedAction, filter) => {
  mockRoute('GET /listings', buildPage([]));
  replaceFilter(filter);

  await renderApp('/results');

  expect(await findButton(expectedAction)).toBeOnTheScreen();
});

it('switches to the feed and back to the list', async () => {
  await renderApp('/results');

  fireEvent.press(await findButton('Videos'));
  await findButton('Details');
  fireEvent.press(await findButton('List'));

  expect(await screen.findByRole('link', { name: /^Villa for sale/ })).toBeOnTheScreen();
});

it('offers Retry when the request fails', async () => {
  mockRoute('GET /listings', buildErrorResponse(500, 'server_error'));

  await renderApp('/results');

  expect(await findButton('Retry')).toBeOnTheScreen();
});

it.each([
  ['Map', '/map'],
  ['Filters', '/search'],
])('opens a tab from %s', async (name, expectedPath) => {
  await renderApp('/results');

  fireEvent.press(await findButton(name));

  expect(screen).toHavePathname(expectedPath);
});
