import { screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent } from 'react';
import { Pressable, Text, View } from 'react-native';

import { CAMERA_DEBOUNCE_MS } from '@/hooks/map/useMapCamera';

import { advanceTime } from './timers';

/** A map whose markers are buttons. Unless `isLoading`, it loads as soon as it mounts. */
export function createFakeMap({ isConfigured = true, isLoading = false } = {}) {
  function FakeMapView(props) {
    const handleMount = useEffectEvent(() => isLoading || props.onLoad());
    useEffect(() => void handleMount(), []);

    return (
      <View testID="map" mapProps={props}>
        {props.markers.map(({ id, kind, label, accessibilityLabel }) => (
          <Pressable
            key={id}
            role="button"
            aria-label={accessibilityLabel}
            aria-selected={kind === 'selectedPin'}
            onPress={() => props.onMarkerPress(id)}
          >
            <Text>{label}</Text>
          </Pressable>
        ))}
      </View>
    );
  }

  return { isConfigured, MapView: FakeMapView };
}

/** The props that the app last gave the map on screen. */
export function getFakeMapProps() {
  return screen.getByTestId('map').props.mapProps;
}

/** Pans the map to `center`, and waits until it is at rest. */
export async function moveFakeMap(center, zoom = getFakeMapProps().camera.zoom) {
  getFakeMapProps().onTouchStart();
  getFakeMapProps().onCameraChange({ center, zoom });
  await advanceTime(CAMERA_DEBOUNCE_MS);
}
