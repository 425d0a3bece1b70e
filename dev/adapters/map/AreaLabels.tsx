import type { Map as MapLibreMap, Point } from 'maplibre-gl';
import { useEffect, useReducer } from 'react';

import { Text } from '@/components/ui/Text';
import type { Locale } from '@/types/api';
import type { Coordinates } from '@/types/geo';

import { DISTRICTS } from './baseStyle';
import { HtmlMarker } from './HtmlMarker';

const MIN_DISTRICT_ZOOM = 9.5;
const LABEL_SPACING = { x: 96, y: 52 };
const MARKER_SPACING = { x: 48, y: 26 };

interface AreaLabel extends Coordinates {
  id: string;
  names: Record<Locale, string>;
  isCity: boolean;
}

function calculateMeanPosition(positions: number[][]): Coordinates {
  const calculateMean = (axis: number) =>
    positions.reduce((sum, position) => sum + (position[axis] ?? 0), 0) / positions.length;
  return { lng: calculateMean(0), lat: calculateMean(1) };
}

const DISTRICT_LABELS = DISTRICTS.features.map(({ properties, geometry }) => ({
  id: properties.district_id,
  names: { ar: properties.name_ar, en: properties.name_en },
  isCity: false,
  ...calculateMeanPosition(geometry.coordinates.flat().slice(1)),
}));

const CITIES = new Map(
  DISTRICTS.features.map(({ properties }) => [properties.city_id, properties]),
);

const CITY_LABELS = [...CITIES].map(([id, properties]) => ({
  id,
  names: { ar: properties.city_name_ar, en: properties.city_name_en },
  isCity: true,
  ...calculateMeanPosition(
    DISTRICTS.features
      .filter((feature) => feature.properties.city_id === id)
      .flatMap((feature) => feature.geometry.coordinates.flat()),
  ),
}));

function isNearAny(point: Point, others: Point[], spacing: { x: number; y: number }): boolean {
  return others.some(
    ({ x, y }) => Math.abs(x - point.x) < spacing.x && Math.abs(y - point.y) < spacing.y,
  );
}

/** Picks the labels that are in view and do not collide with a marker or an earlier label. */
function selectVisibleLabels(map: MapLibreMap, markers: Coordinates[]): AreaLabel[] {
  const markerPoints = markers.map((marker) => map.project(marker));
  const bounds = map.getBounds();
  const visibleLabels = new Map<AreaLabel, Point>();

  for (const label of map.getZoom() < MIN_DISTRICT_ZOOM ? CITY_LABELS : DISTRICT_LABELS) {
    if (!bounds.contains(label)) continue;
    const point = map.project(label);
    const hasCollision =
      isNearAny(point, markerPoints, MARKER_SPACING) ||
      isNearAny(point, [...visibleLabels.values()], LABEL_SPACING);
    if (!hasCollision) visibleLabels.set(label, point);
  }
  return [...visibleLabels.keys()];
}

interface AreaLabelsProps {
  map: MapLibreMap;
  markers: Coordinates[];
  locale: Locale;
}

/** The names of the districts in view or, from far away, of the cities. */
export function AreaLabels({ map, markers, locale }: AreaLabelsProps) {
  const [, rerender] = useReducer((moveCount) => moveCount + 1, 0);

  useEffect(() => map.on('moveend', () => rerender()).unsubscribe, [map]);

  return selectVisibleLabels(map, markers).map(({ id, names, isCity, lat, lng }) => (
    <HtmlMarker key={id} map={map} lat={lat} lng={lng} zIndex={0}>
      <div aria-hidden style={{ display: 'flex', maxWidth: LABEL_SPACING.x, userSelect: 'none' }}>
        <Text variant={isCity ? 'row' : 'micro'} color="muted" align="center">
          {names[locale]}
        </Text>
      </div>
    </HtmlMarker>
  ));
}
