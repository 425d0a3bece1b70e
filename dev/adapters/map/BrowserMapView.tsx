import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { CAMERA_ANIMATION_MS, type MapViewProps } from '@/adapters/map/MapAdapter';
import { MAX_ZOOM, MIN_ZOOM } from '@/lib/mapGeometry';

import { AreaLabels } from './AreaLabels';
import { createBaseStyle } from './baseStyle';
import { HtmlMarker } from './HtmlMarker';
import { MarkerButton } from './MarkerButton';

export function BrowserMapView(props: MapViewProps) {
  const { camera, markers, isInteractive, colorScheme, locale } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const getLatestProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = new MapLibreMap({
      container: containerRef.current,
      style: createBaseStyle(getLatestProps().colorScheme),
      ...getLatestProps().camera,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      interactive: isInteractive,
      dragRotate: false,
      attributionControl: false,
    });
    newMap.touchZoomRotate.disableRotation();
    newMap.keyboard.disableRotation();
    newMap.on('load', () => {
      setMap(newMap);
      getLatestProps().onLoad();
    });
    newMap.on('error', () => getLatestProps().onError());
    newMap.on('moveend', () => {
      getLatestProps().onCameraChange({
        center: { ...newMap.getCenter() },
        zoom: newMap.getZoom(),
      });
    });
    newMap.on('click', ({ originalEvent }) => {
      if (originalEvent.target === newMap.getCanvas()) getLatestProps().onPress?.();
    });
    return () => newMap.remove();
  }, [isInteractive]);

  useEffect(() => void map?.setStyle(createBaseStyle(colorScheme)), [map, colorScheme]);
  useEffect(() => void map?.easeTo({ ...camera, duration: CAMERA_ANIMATION_MS }), [map, camera]);

  return (
    <>
      <div ref={containerRef} data-testid="map" style={{ flex: 1 }} />
      {map && <AreaLabels map={map} locale={locale} />}
      {map &&
        markers.map((marker, index) => (
          <HtmlMarker
            key={marker.id}
            map={map}
            lat={marker.lat}
            lng={marker.lng}
            zIndex={index + 1}
          >
            <MarkerButton
              marker={marker}
              colorScheme={colorScheme}
              locale={locale}
              onPress={() => props.onMarkerPress?.(marker.id)}
            />
          </HtmlMarker>
        ))}
    </>
  );
}
