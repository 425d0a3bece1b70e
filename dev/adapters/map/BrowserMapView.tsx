import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { CAMERA_ANIMATION_MS, type MapViewProps } from '@/adapters/map/MapAdapter';

import { AreaLabels } from './AreaLabels';
import { createBaseStyle } from './baseStyle';
import { createMap } from './createMap';
import { HtmlMarker } from './HtmlMarker';
import { MarkerButton } from './MarkerButton';

export function BrowserMapView(props: MapViewProps) {
  const { camera, markers, isInteractive, colorScheme, locale } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const getLatestProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!containerRef.current) return;
    try {
      const newMap = createMap(containerRef.current, () => getLatestProps());
      newMap.on('load', () => setMap(newMap));
      return () => newMap.remove();
    } catch {
      getLatestProps().onError();
    }
  }, [isInteractive]);

  useEffect(() => void map?.setStyle(createBaseStyle(colorScheme)), [map, colorScheme]);
  useEffect(() => void map?.easeTo({ ...camera, duration: CAMERA_ANIMATION_MS }), [map, camera]);

  return (
    <>
      <div
        ref={containerRef}
        data-testid="map"
        style={{ flex: 1 }}
        onPointerDown={props.onTouchStart}
        onWheel={props.onTouchStart}
        onKeyDown={props.onTouchStart}
      />
      {map && <AreaLabels map={map} markers={markers} locale={locale} />}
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
