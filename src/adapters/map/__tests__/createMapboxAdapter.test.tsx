import '@rnmapbox/maps/setup-jest';

import { Camera, Image, MapView, ShapeSource, StyleURL, SymbolLayer } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, PixelRatio, Platform } from 'react-native';

import { createMapboxAdapter } from '../createMapboxAdapter';

const { RNMBXModule, RNMBXCameraModule } = NativeModules;
const PIN = { id: 'pin', kind: 'pin', label: '1.25M', lat: 24.7, lng: 46.6 };
const CLUSTER = { id: 'cluster', kind: 'cluster', label: '12', lat: 24.71, lng: 46.61 };

// Both native modules export these event types, but the library's mock lacks them.
Object.assign(RNMBXModule.EventTypes, {
  CameraChanged: 'CameraChanged',
  MapLoadingError: 'MapLoadingError',
});

beforeEach(() => RNMBXModule.setAccessToken.mockResolvedValue('pk.test'));

/** Renders the adapter over the library's real components; only its native modules are mocks. */
async function renderMap(overrides = {}) {
  const adapter = createMapboxAdapter('pk.test');
  const props = {
    camera: { center: { lat: 24.7, lng: 46.7 }, zoom: 10 },
    markers: [PIN, CLUSTER],
    isInteractive: true,
    colorScheme: 'light',
    locale: 'ar',
    bottomInset: 0,
    onLoad: jest.fn(),
    onError: jest.fn(),
    onTouchStart: jest.fn(),
    onCameraChange: jest.fn(),
    onMarkerPress: jest.fn(),
    ...overrides,
  };
  render(<adapter.MapView {...props} />);
  await act(async () => {});
  if (screen.toJSON()) {
    fireEvent(screen.UNSAFE_getByType(MapView).children[0], 'layout', {
      nativeEvent: { layout: { width: 390, height: 780 } },
    });
  }
  const updateProps = (changes) =>
    act(async () => screen.rerender(<adapter.MapView {...props} {...changes} />));
  return { ...props, updateProps };
}

function getNativeProps(component) {
  return screen.UNSAFE_getAllByType(component)[0].find(({ type }) => /^RNMBX/.test(type)).props;
}

function createNativeEvent(type, payload = {}) {
  return { nativeEvent: { type, payload: JSON.stringify(payload) } };
}

it.each([undefined, ''])('is not configured with the access token %j', (accessToken) => {
  expect(createMapboxAdapter(accessToken).isConfigured).toBe(false);
});

it('constructs no map before the access token is set', async () => {
  RNMBXModule.setAccessToken.mockReturnValue(new Promise(() => {}));

  await renderMap();

  expect(screen.toJSON()).toBeNull();
  expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
});

it('reports a failure to set the access token', async () => {
  RNMBXModule.setAccessToken.mockRejectedValue(new Error('native module failed'));

  expect((await renderMap()).onError).toHaveBeenCalled();
});

it('disables telemetry', async () => {
  await renderMap();

  expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it.each([
  ['light', StyleURL.Street],
  ['dark', StyleURL.Dark],
])('uses the %s style with Arabic labels', async (colorScheme, styleURL) => {
  await renderMap({ colorScheme });

  expect(getNativeProps(MapView)).toMatchObject({ styleURL, localizeLabels: { locale: 'ar' } });
});

it('draws each marker at [lng, lat] with its label', async () => {
  await renderMap();

  expect(JSON.parse(getNativeProps(ShapeSource).shape).features).toMatchObject([
    { geometry: { coordinates: [46.6, 24.7] }, properties: { kind: 'pin', label: '1.25M' } },
    { geometry: { coordinates: [46.61, 24.71] }, properties: { kind: 'cluster', label: '12' } },
  ]);
});

it('stretches the price pill in pixels on Android and in points on iOS', async () => {
  const scale = Platform.OS === 'android' ? PixelRatio.get() : 1;

  await renderMap();

  expect(getNativeProps(Image).stretchX).toEqual([[14 * scale, 22 * scale]]);
});

it('pads the price inside its pill', async () => {
  await renderMap();

  const pinLayer = screen.UNSAFE_getAllByType(SymbolLayer).find(({ props }) => props.id === 'pins');
  expect(pinLayer.props.style.iconTextFitPadding).toEqual([0, 10, 0, 10]);
});

it('reports the nearest of the markers under a press', async () => {
  const { onMarkerPress } = await renderMap();
  const { shape, onMapboxShapeSourcePress } = getNativeProps(ShapeSource);
  const coordinates = { latitude: 24.709, longitude: 46.609 };

  onMapboxShapeSourcePress(createNativeEvent('press', { ...JSON.parse(shape), coordinates }));

  expect(onMarkerPress.mock.calls).toEqual([['cluster']]);
});

it('reports a touch', async () => {
  const { onTouchStart } = await renderMap();

  screen.root.props.onTouchStart();

  expect(onTouchStart).toHaveBeenCalled();
});

it('reports a camera change', async () => {
  const { onCameraChange } = await renderMap();
  const properties = { center: [47.3, 24.1], zoom: 12.5 };

  getNativeProps(MapView).onCameraChanged(createNativeEvent('CameraChanged', { properties }));

  expect(onCameraChange).toHaveBeenCalledWith({ center: { lat: 24.1, lng: 47.3 }, zoom: 12.5 });
});

it('reports that the map has loaded', async () => {
  const { onLoad } = await renderMap();

  getNativeProps(MapView).onMapChange(createNativeEvent('DidFinishLoadingMap'));

  expect(onLoad).toHaveBeenCalled();
});

it('reports a loading error', async () => {
  const { onError } = await renderMap();

  getNativeProps(MapView).onMapChange(createNativeEvent('MapLoadingError'));

  expect(onError).toHaveBeenCalled();
});

it('starts at the given camera', async () => {
  await renderMap();

  const { centerCoordinate, zoom } = getNativeProps(Camera).defaultStop;
  expect([JSON.parse(centerCoordinate).geometry.coordinates, zoom]).toEqual([[46.7, 24.7], 10]);
});

it('animates to a new camera', async () => {
  const { updateProps } = await renderMap();

  await updateProps({ camera: { center: { lat: 24.1, lng: 47.3 }, zoom: 13 } });

  expect(RNMBXCameraModule.updateCameraStop.mock.lastCall[1]).toMatchObject({
    zoom: 13,
    mode: 'Ease',
  });
});

it('leaves the camera alone when only the markers change', async () => {
  const { updateProps } = await renderMap();

  await updateProps({ markers: [] });

  expect(RNMBXCameraModule.updateCameraStop).not.toHaveBeenCalled();
});

it('keeps the attribution above the bottom inset', async () => {
  await renderMap({ bottomInset: 300 });

  expect(getNativeProps(MapView)).toMatchObject({
    logoPosition: { bottom: 308 },
    attributionPosition: { bottom: 308 },
  });
});

it('leaves gestures to the enclosing scroll view when not interactive', async () => {
  await renderMap({ isInteractive: false });

  expect(getNativeProps(MapView)).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
    requestDisallowInterceptTouchEvent: false,
  });
});
