import * as Location from 'expo-location';

function buildLocation(position) {
  return position && { coords: { latitude: position.lat, longitude: position.lng } };
}

/**
 * Configures expo-location, which the test file mocks. The user answers the permission dialog with
 * `answer`, and a null `position` never arrives.
 */
export function mockLocation({
  hasServices = true,
  permission = { granted: false, canAskAgain: true },
  answer = { granted: true },
  position = { lat: 24.7, lng: 46.7 },
  lastKnownPosition = null,
} = {}) {
  Location.hasServicesEnabledAsync.mockResolvedValue(hasServices);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(answer);
  Location.getLastKnownPositionAsync.mockResolvedValue(buildLocation(lastKnownPosition));
  Location.getCurrentPositionAsync.mockReturnValue(
    new Promise((resolve) => position && resolve(buildLocation(position))),
  );
}
