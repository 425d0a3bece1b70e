import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { replaceFilter, useFilterStore } from '@/store/useFilterStore';
import { buildPage } from '@/testing/builders';
import { buildErrorResponse, mockRoute } from '@/testing/fakeApi';
import { mockCityRoutes } from '@/testing/geoBuilders';
import { pressByRole } from '@/testing/pressByRole';
import { renderApp } from '@/testing/renderApp';

const enterText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function submitSearch() {
  await pressByRole('button', /^Show .*results$/);
  await waitFor(() => expect(screen).toHavePathname('/results'));
  return useFilterStore.getState();
}

beforeEach(() => {
  mockCityRoutes();
  mockRoute('GET /listings', buildPage([]));
  mockRoute('GET /listings/count', ({ params }) => ({ listingCount: params.type ? 7 : 128 }));
});

it('applies every field to the filter', async () => {
  await renderApp('/search');

  await pressByRole('radio', 'Rent');
  await pressByRole('button', 'City');
  await pressByRole('radio', 'Riyadh');
  await pressByRole('checkbox', 'Villa');
  await pressByRole('checkbox', 'Duplex');
  await pressByRole('radio', '5+');
  enterText('Minimum price', '٤٥٬٠٠٠');
  enterText('Maximum area', '127.38');

  expect(await submitSearch()).toEqual({
    purpose: 'rent',
    cityId: 'riyadh',
    type: ['villa', 'duplex'],
    bedrooms: 5,
    priceMin: 45_000,
    areaMax: 127,
  });
});

it('fills in the maximum price from a preset of the purpose', async () => {
  await renderApp('/search');

  await pressByRole('radio', 'Rent');
  await pressByRole('checkbox', 'Up to 50K');

  expect(await submitSearch()).toEqual({ purpose: 'rent', priceMax: 50_000 });
});

it('swaps a reversed range on apply', async () => {
  await renderApp('/search');

  enterText('Minimum price', '3,000,000');
  enterText('Maximum price', '1 000 000');

  expect(await submitSearch()).toEqual({ priceMin: 1_000_000, priceMax: 3_000_000 });
});

it('keeps an ambiguous number and explains it instead of searching', async () => {
  await renderApp('/search');

  enterText('Minimum price', '45.000');
  await pressByRole('button', 'Show on map');

  expect(await screen.findByRole('alert')).toHaveTextContent(/thousands or decimals/);
  expect(screen.getByLabelText('Minimum price')).toHaveDisplayValue('45.000');
});

it('updates the result count as the form changes', async () => {
  await renderApp('/search');
  await screen.findByText('Show 128 results');

  await pressByRole('checkbox', 'Land');

  expect(await screen.findByText('Show 7 results')).toBeOnTheScreen();
});

it('marks a capped result count', async () => {
  mockRoute('GET /listings/count', { listingCount: 1000, isCapped: true });

  await renderApp('/search');

  expect(await screen.findByText('1,000+ results')).toBeOnTheScreen();
});

it('searches although the result count fails', async () => {
  mockRoute('GET /listings/count', buildErrorResponse(500, 'server_error'));
  await renderApp('/search');

  await pressByRole('checkbox', 'Shop');

  expect(await submitSearch()).toEqual({ type: ['shop'] });
});

it('asks for the city before its districts', async () => {
  await renderApp('/search');

  await pressByRole('button', 'District');
  await pressByRole('radio', 'Riyadh');
  await pressByRole('checkbox', 'Qurtubah');
  await pressByRole('button', 'Done');

  expect(await submitSearch()).toEqual({ cityId: 'riyadh', districtId: ['riyadh-qurtubah'] });
});

it('narrows the districts to a typed name', async () => {
  replaceFilter({ cityId: 'riyadh' });
  await renderApp('/search');
  await pressByRole('button', 'District');

  enterText('Search districts', 'قرطبه');

  expect(await screen.findByText('Qurtubah')).toBeOnTheScreen();
  expect(screen.queryByText('Al Narjis')).toBeNull();
});

it('names the selected districts', async () => {
  replaceFilter({ cityId: 'riyadh', districtId: ['riyadh-qurtubah', 'riyadh-al-narjis'] });

  await renderApp('/search');

  expect(await screen.findByText('Al Narjis, Qurtubah')).toBeOnTheScreen();
});

it('clears the districts when the city changes', async () => {
  replaceFilter({ cityId: 'riyadh', districtId: ['riyadh-qurtubah'] });
  await renderApp('/search');

  await pressByRole('button', 'City');
  await pressByRole('radio', 'Al Kharj');

  expect(await submitSearch()).toEqual({ cityId: 'al-kharj' });
});

it('applies the form when another tab opens', async () => {
  await renderApp('/search');

  await pressByRole('checkbox', 'Villa');
  await pressByRole('tab', 'Profile');

  expect(useFilterStore.getState()).toEqual({ type: ['villa'] });
});

it('clears applied and unapplied values', async () => {
  replaceFilter({ purpose: 'sale' });
  await renderApp('/search');
  enterText('Minimum area', '200');

  await pressByRole('button', 'Clear all');

  expect(await submitSearch()).toEqual({});
});

it('restores the filter of the previous launch', async () => {
  await AsyncStorage.setItem('laqta.filter', '{"state":{"priceMax":900000},"version":1}');

  await renderApp('/search');

  expect(await screen.findByLabelText('Maximum price')).toHaveDisplayValue('900,000');
});
