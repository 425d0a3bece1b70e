import { focusManager, onlineManager } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { replaceFilter } from '@/store/useFilterStore';
import { buildListing, buildPage } from '@/testing/builders';
import { mockRoute } from '@/testing/fakeApi';
import { mockLocation } from '@/testing/fakeLocation';
import { AL_KHARJ, mockCityRoutes } from '@/testing/geoBuilders';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo-location');

const DENIED = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

let nearbyHandler;

const toggleNearby = () => fireEvent.press(screen.getByRole('checkbox', { name: 'Nearby' }));

async function openNearby(locationOptions = {}) {
  mockLocation(locationOptions);
  await renderApp('/map');
  toggleNearby();
}

async function returnToForeground() {
  focusManager.setFocused(false);
  await act(async () => focusManager.setFocused(true));
}

beforeEach(() => {
  const results = [buildListing({ distanceKm: 0.996 }), buildListing({ distanceKm: 17.24 })];
  nearbyHandler = mockRoute('GET /listings/nearby', { ...buildPage(results), radiusKm: 25 });
  mockRoute('GET /listings/map', { clusters: [], pins: [] });
  mockCityRoutes();
});

it('labels distances with one decimal', async () => {
  await openNearby();

  const labels = await screen.findAllByText(/^[\d.]+ km$/);

  expect(labels.map((label) => label.props.children)).toEqual(['1.0 km', '17.2 km']);
});

it('sends the position with the filter, and shows the radius that the server used', async () => {
  replaceFilter({ purpose: 'rent' });

  await openNearby({ position: { lat: 24.8, lng: 46.6 } });
  await screen.findByText('Within 25 km, nearest first');

  expect(nearbyHandler.mock.lastCall[0].params).toEqual({ purpose: 'rent', lat: 24.8, lng: 46.6 });
});

it('says that distances from a coarse position are approximate', async () => {
  await openNearby({ answer: { granted: true, ios: { accuracy: 'reduced' } } });

  expect(await screen.findByText(/distances are approximate/)).toBeOnTheScreen();
});

it.each([
  ['Location access is off', { answer: DENIED }],
  ['Location services are off', { hasServices: false }],
  ["We couldn't find your location", { position: null }],
])('offers a city under "%s"', async (expectedTitle, locationOptions) => {
  await openNearby(locationOptions);

  await screen.findByText(expectedTitle, {}, { timeout: 12_000, interval: 1_000 });

  expect(screen.getByRole('button', { name: 'Choose city' })).toBeOnTheScreen();
});

it("measures from a chosen city's centre, and moves the filter to that city", async () => {
  replaceFilter({ cityId: 'riyadh', districtId: ['riyadh-qurtubah'] });
  await openNearby({ answer: DENIED });

  fireEvent.press(await screen.findByRole('button', { name: 'Choose city' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Al Kharj' }));
  await screen.findByText('1.0 km');

  const { id: cityId, lat, lng } = AL_KHARJ;
  expect(nearbyHandler.mock.lastCall[0].params).toEqual({ cityId, lat, lng });
});

it('offers a city when nothing is within the widest radius', async () => {
  mockRoute('GET /listings/nearby', { ...buildPage([]), radiusKm: 50 });

  await openNearby();
  await screen.findByText('No properties within 50 km');

  expect(screen.getByRole('button', { name: 'Choose city' })).toBeOnTheScreen();
});

it('continues once the permission is granted in the system settings', async () => {
  await openNearby({ permission: BLOCKED });
  await screen.findByRole('button', { name: 'Open settings' });

  mockLocation({ permission: { granted: true } });
  await returnToForeground();

  expect(await screen.findByText('1.0 km')).toBeOnTheScreen();
});

it('does not reopen the permission dialog after a denial', async () => {
  await openNearby({ answer: DENIED });
  await screen.findByText('Location access is off');

  await returnToForeground();

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('locates the device again each time it opens', async () => {
  await openNearby();
  await screen.findByText('1.0 km');

  mockLocation({ position: { lat: 24.15, lng: 47.31 } });
  toggleNearby();
  toggleNearby();
  await screen.findByText('1.0 km');

  expect(nearbyHandler.mock.lastCall[0].params).toEqual({ lat: 24.15, lng: 47.31 });
});

it('explains that it waits for a connection', async () => {
  onlineManager.setOnline(false);

  await openNearby();

  expect(await screen.findByText(/as soon as your connection returns/)).toBeOnTheScreen();
});
