import type { Map as MapLibreMap, Point } from 'maplibre-gl';
import { useEffect, useState } from 'react';

import { Text } from '@/components/ui/Text';
import type { Locale } from '@/types/api';
import type { Coordinates } from '@/types/geo';

import { DISTRICTS } from './baseStyle';
import { HtmlMarker } from './HtmlMarker';

const MIN_DISTRICT_ZOOM = 9.5;
const LABEL_SPACING = { x: 96, y: 52 };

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

/** Picks the labels that are in view and do not collide with an earlier one. */
function selectVisibleLabels(map: MapLibreMap): AreaLabel[] {
  const bounds = map.getBounds();
  const visibleLabels = new Map<AreaLabel, Point>();

  for (const label of map.getZoom() < MIN_DISTRICT_ZOOM ? CITY_LABELS : DISTRICT_LABELS) {
    if (!bounds.contains(label)) continue;
    const point = map.project(label);
    const hasCollision = [...visibleLabels.values()].some(
      ({ x, y }) =>
        Math.abs(x - point.x) < LABEL_SPACING.x && Math.abs(y - point.y) < LABEL_SPACING.y,
    );
    if (!hasCollision) visibleLabels.set(label, point);
  }
  return [...visibleLabels.keys()];
}

/** The names of the districts in view or, from far away, of the cities. */
export function AreaLabels({ map, locale }: { map: MapLibreMap; locale: Locale }) {
  const [labels, setLabels] = useState(() => selectVisibleLabels(map));

  useEffect(() => map.on('moveend', () => setLabels(selectVisibleLabels(map))).unsubscribe, [map]);

  return labels.map(({ id, names, isCity, lat, lng }) => (
    <HtmlMarker key={id} map={map} lat={lat} lng={lng} zIndex={0}>
      <div aria-hidden style={{ display: 'flex', maxWidth: LABEL_SPACING.x, userSelect: 'none' }}>
        <Text variant={isCity ? 'row' : 'micro'} color="muted" align="center">
          {names[locale]}
        </Text>
      </div>
    </HtmlMarker>
  ));
}
