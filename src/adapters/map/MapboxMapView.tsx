import { Camera, type CameraStop, type MapState, MapView, StyleURL } from '@rnmapbox/maps';
import { type ComponentRef, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { MAX_ZOOM, MIN_ZOOM } from '@/lib/map/mapGeometry';
import type { MapCamera } from '@/types/geo';

import { CAMERA_ANIMATION_MS, type MapViewProps } from './MapAdapter';
import { MapboxMarkers } from './MapboxMarkers';
import { MapboxPinImages } from './MapboxPinImages';

// Android's `localizeLabels` throws on the Standard style.
const STYLE_URLS = { light: StyleURL.Street, dark: StyleURL.Dark };
const ORNAMENT_MARGIN = 8;

function createCameraStop({ center, zoom }: MapCamera): CameraStop {
  return { centerCoordinate: [center.lng, center.lat], zoomLevel: zoom };
}

export function MapboxMapView(props: MapViewProps) {
  const { camera, markers, isInteractive, colorScheme, locale, bottomInset } = props;
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const ornamentBottom = bottomInset + ORNAMENT_MARGIN;

  useEffect(() => {
    // Camera mounts only after the first layout, and then starts from `defaultSettings`.
    cameraRef.current?.setCamera({
      ...createCameraStop(camera),
      animationMode: 'easeTo',
      animationDuration: CAMERA_ANIMATION_MS,
    });
  }, [camera]);

  function handleCameraChanged({ properties: { center, zoom } }: MapState): void {
    const [lng, lat] = center as [number, number];
    props.onCameraChange({ center: { lat, lng }, zoom });
  }

  return (
    <View className="flex-1" onTouchStart={props.onTouchStart}>
      <MapView
        style={{ flex: 1 }}
        styleURL={STYLE_URLS[colorScheme]}
        localizeLabels={{ locale }}
        projection="mercator"
        // Android's default SurfaceView ignores rounded corners and screen transitions.
        surfaceView={false}
        requestDisallowInterceptTouchEvent={isInteractive}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        pitchEnabled={false}
        rotateEnabled={false}
        scaleBarEnabled={false}
        logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
        attributionPosition={{ bottom: ornamentBottom, right: ORNAMENT_MARGIN }}
        onDidFinishLoadingMap={props.onLoad}
        onMapLoadingError={props.onError}
        onCameraChanged={handleCameraChanged}
        onPress={() => props.onPress?.()}
      >
        <Camera
          ref={cameraRef}
          defaultSettings={createCameraStop(camera)}
          minZoomLevel={MIN_ZOOM}
          maxZoomLevel={MAX_ZOOM}
        />
        <MapboxPinImages colorScheme={colorScheme} />
        <MapboxMarkers
          markers={markers}
          colorScheme={colorScheme}
          onMarkerPress={props.onMarkerPress}
        />
      </MapView>
    </View>
  );
}
