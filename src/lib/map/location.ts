import * as Location from 'expo-location';

import type { Coordinates } from '@/types/geo';

export const POSITION_TIMEOUT_MS = 10_000;
const MAX_LAST_POSITION_AGE_MS = 30 * 60 * 1000;

/** `blocked` is a denial that only the system settings can reverse. */
export type PositionFailure = 'denied' | 'blocked' | 'servicesDisabled' | 'unavailable';

export type PositionResult =
  | { status: 'located'; position: Coordinates; isApproximate: boolean }
  | { status: PositionFailure };

/** `getCurrentPositionAsync` has no timeout option, and indoors it may never settle. */
function getCurrentLocation(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeout));
  });
}

async function requestPermission(): Promise<Location.LocationPermissionResponse> {
  const permission = await Location.getForegroundPermissionsAsync();
  // On Android every request sends the app to the background, even one that shows no dialog.
  if (permission.granted || !permission.canAskAgain) return permission;
  return Location.requestForegroundPermissionsAsync();
}

async function locateDevice(): Promise<PositionResult> {
  // iOS reports the permission as denied while the services are off, so they are checked first.
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'servicesDisabled' };

  const { granted, canAskAgain, android, ios } = await requestPermission();
  if (!granted) return { status: canAskAgain ? 'denied' : 'blocked' };

  const location =
    (await getCurrentLocation()) ??
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_POSITION_AGE_MS }));
  if (!location) return { status: 'unavailable' };

  return {
    status: 'located',
    position: { lat: location.coords.latitude, lng: location.coords.longitude },
    isApproximate: android?.accuracy === 'coarse' || ios?.accuracy === 'reduced',
  };
}

/** Asks for permission if needed, and resolves to the position or the reason for having none. */
export function requestPosition(): Promise<PositionResult> {
  return locateDevice().catch(() => ({ status: 'unavailable' }));
}
