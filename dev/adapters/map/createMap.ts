import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap } from 'maplibre-gl';

import type { MapViewProps } from '@/adapters/map/MapAdapter';
import { MAX_ZOOM, MIN_ZOOM } from '@/lib/map/mapGeometry';

import { createBaseStyle } from './baseStyle';

/** Creates a map that reports its events to the latest props. It throws without WebGL. */
export function createMap(container: HTMLElement, getProps: () => MapViewProps): MapLibreMap {
  const { camera, colorScheme, isInteractive } = getProps();
  const map = new MapLibreMap({
    ...camera,
    container,
    style: createBaseStyle(colorScheme),
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    interactive: isInteractive,
    dragRotate: false,
    attributionControl: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('load', () => getProps().onLoad());
  map.on('error', () => getProps().onError());
  map.on('moveend', () => {
    getProps().onCameraChange({ center: { ...map.getCenter() }, zoom: map.getZoom() });
  });
  map.on('click', ({ originalEvent }) => {
    if (originalEvent.target === map.getCanvas()) getProps().onPress?.();
  });
  return map;
}
