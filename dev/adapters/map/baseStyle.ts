import type { FeatureCollection, Polygon } from 'geojson';
import type { ExpressionSpecification, StyleSpecification } from 'maplibre-gl';

import { type ColorScheme, THEME_COLORS } from '@/constants/theme';

import province from '../../../server/apps/geo/data/riyadh-province.geo.json';
import { STREET_GRID } from './streetGrid';

type DistrictProperties = (typeof province.features)[number]['properties'];

export const DISTRICTS = province as FeatureCollection<Polygon, DistrictProperties>;

function createRoadWidth(casingWidth: number): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.4], ['zoom'], 7, 0.3, 16, 16 + casingWidth];
}

/** Draws districts as blocks and their outlines as roads, which reads as a map without tiles. */
export function createBaseStyle(colorScheme: ColorScheme): StyleSpecification {
  const colors = THEME_COLORS[colorScheme];
  const { roadColor, landColor, shadeStrength } = {
    light: { roadColor: colors.card, landColor: colors.page, shadeStrength: 1 },
    dark: { roadColor: colors.tint, landColor: colors.navy, shadeStrength: 0.5 },
  }[colorScheme];
  // The length of an id is arbitrary but stable, which gives neighbours different shades.
  const shadeIndex: ExpressionSpecification = ['%', ['length', ['get', 'district_id']], 5];

  return {
    version: 8,
    sources: {
      districts: { type: 'geojson', data: DISTRICTS },
      streets: { type: 'geojson', data: STREET_GRID },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': landColor } },
      {
        id: 'blocks',
        type: 'fill',
        source: 'districts',
        paint: {
          'fill-color': ['match', shadeIndex, 3, colors.gold, 4, colors.success, colors.outline],
          'fill-opacity': [
            '*',
            shadeStrength,
            ['match', shadeIndex, 0, 0.2, 1, 0.15, 4, 0.08, 0.11],
          ],
        },
      },
      {
        id: 'streets',
        type: 'line',
        source: 'streets',
        minzoom: 11,
        // In the colour of the land, the grid shows only over districts.
        paint: {
          'line-color': landColor,
          'line-width': ['interpolate', ['linear'], ['zoom'], 11, 0.4, 14, 2, 18, 10],
        },
      },
      {
        id: 'road-casings',
        type: 'line',
        source: 'districts',
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': colors.outline,
          'line-opacity': 0.14,
          'line-width': createRoadWidth(6),
        },
      },
      {
        id: 'roads',
        type: 'line',
        source: 'districts',
        layout: { 'line-join': 'round' },
        paint: { 'line-color': roadColor, 'line-width': createRoadWidth(0) },
      },
    ],
  };
}
