import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { type PropsWithChildren, useEffect, useRef } from 'react';

import type { Coordinates } from '@/types/geo';

interface HtmlMarkerProps extends Coordinates, PropsWithChildren {
  map: MapLibreMap;
  zIndex: number;
}

/** Anchors HTML to a position. MapLibre's symbol layers would reverse Arabic text. */
export function HtmlMarker({ map, lat, lng, zIndex, children }: HtmlMarkerProps) {
  const elementRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (!elementRef.current) return;
    const marker = new Marker({ element: elementRef.current }).setLngLat([lng, lat]).addTo(map);
    return () => void marker.remove();
  }, [map, lat, lng]);

  return (
    // MapLibre moves the inner element into the map, so React needs a wrapper that it can remove.
    <div hidden>
      <div ref={elementRef} role="none" aria-label="" style={{ zIndex, pointerEvents: 'none' }}>
        {children}
      </div>
    </div>
  );
}
