import * as Location from 'expo-location';

import { mockLocation } from '@/testing/fakeLocation';

import { POSITION_TIMEOUT_MS, requestPosition } from '../location';

jest.mock('expo-location');
jest.useFakeTimers();

async function requestPositionUntilTimeout() {
  const result = requestPosition();
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);
  return result;
}

it.each([
  ['located', {}],
  ['servicesDisabled', { hasServices: false }],
  ['denied', { answer: { granted: false, canAskAgain: true } }],
  ['blocked', { answer: { granted: false, canAskAgain: false } }],
  ['unavailable', { position: null }],
])('resolves to the status %s', async (status, options) => {
  mockLocation(options);

  expect(await requestPositionUntilTimeout()).toMatchObject({ status });
});

it('falls back to the last known position after the timeout', async () => {
  const lastKnownPosition = { lat: 24.1, lng: 47.3 };
  mockLocation({ position: null, lastKnownPosition });

  expect(await requestPositionUntilTimeout()).toMatchObject({ position: lastKnownPosition });
});

it.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'marks the position as approximate for %j',
  async (details) => {
    mockLocation({ answer: { granted: true, ...details } });

    expect(await requestPosition()).toMatchObject({ isApproximate: true });
  },
);

it('does not request a permission that is blocked', async () => {
  mockLocation({ permission: { granted: false, canAskAgain: false } });

  await requestPosition();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a native error as an unavailable position', async () => {
  Location.hasServicesEnabledAsync.mockRejectedValue(new Error('provider unavailable'));

  expect(await requestPosition()).toEqual({ status: 'unavailable' });
});
