import { CircleLayer, ShapeSource, SymbolLayer, type SymbolLayerStyle } from '@rnmapbox/maps';
import type { Feature, FeatureCollection, Point } from 'geojson';
import { type ComponentProps, useMemo } from 'react';

import type { ColorScheme } from '@/constants/theme';

import type { MapMarker, MapMarkerKind, MapViewProps } from './MapAdapter';
import {
  getCircleRadius,
  getMarkerColors,
  MARKER_FONT_SIZE,
  PIN_PADDING,
} from './markerAppearance';

type SourcePressEvent = Parameters<NonNullable<ComponentProps<typeof ShapeSource>['onPress']>>[0];
type LayerFilter = ComponentProps<typeof SymbolLayer>['filter'];

// Overlap is allowed because a hidden marker would make the visible counts wrong.
const LABEL_STYLE: SymbolLayerStyle = {
  textField: ['get', 'label'],
  textColor: ['get', 'text'],
  textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
  textSize: MARKER_FONT_SIZE,
  textMaxWidth: 20,
  textAllowOverlap: true,
};

const PIN_STYLE: SymbolLayerStyle = {
  ...LABEL_STYLE,
  iconImage: ['get', 'kind'],
  iconTextFit: 'width',
  // The library's Image declares a `content` box for this, but never passes it to the native view.
  iconTextFitPadding: [0, PIN_PADDING, 0, PIN_PADDING],
  iconAllowOverlap: true,
  // With a sort key each pill is drawn together with its text, instead of all pills first.
  symbolSortKey: ['get', 'index'],
};

function createKindFilter(...kinds: MapMarkerKind[]): LayerFilter {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

function createShape(markers: MapMarker[], colorScheme: ColorScheme): FeatureCollection<Point> {
  const features = markers.map((marker, index): Feature<Point> => {
    const { id, kind, label, lat, lng } = marker;
    const appearance = { radius: getCircleRadius(marker), ...getMarkerColors(kind, colorScheme) };
    return {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties: { id, kind, label, index, ...appearance },
    };
  });
  return { type: 'FeatureCollection', features };
}

/** The 44-point hit box can touch several markers; the one nearest to the finger wins. */
function findPressedMarker(markers: MapMarker[], event: SourcePressEvent): MapMarker | undefined {
  const { latitude, longitude } = event.coordinates;
  const getDistance = ({ lat, lng }: MapMarker) => Math.hypot(lat - latitude, lng - longitude);
  return markers
    .filter((marker) => event.features.some((feature) => feature.properties?.id === marker.id))
    .sort((first, second) => getDistance(first) - getDistance(second))
    .find((marker) => marker.kind !== 'position');
}

export function MapboxMarkers({
  markers,
  colorScheme,
  onMarkerPress,
}: Pick<MapViewProps, 'markers' | 'colorScheme' | 'onMarkerPress'>) {
  const shape = useMemo(() => createShape(markers, colorScheme), [markers, colorScheme]);

  function handlePress(event: SourcePressEvent): void {
    const marker = findPressedMarker(markers, event);
    if (marker) onMarkerPress?.(marker.id);
  }

  return (
    <ShapeSource id="markers" shape={shape} onPress={handlePress}>
      <CircleLayer
        id="marker-circles"
        filter={createKindFilter('cluster', 'position')}
        style={{
          circleRadius: ['get', 'radius'],
          circleColor: ['get', 'fill'],
          circleStrokeColor: ['get', 'stroke'],
          circleStrokeWidth: 2,
        }}
      />
      <SymbolLayer id="cluster-counts" filter={createKindFilter('cluster')} style={LABEL_STYLE} />
      <SymbolLayer id="pins" filter={createKindFilter('pin', 'selectedPin')} style={PIN_STYLE} />
    </ShapeSource>
  );
}
