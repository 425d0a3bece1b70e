import { type ColorScheme, THEME_COLORS } from '@/constants/theme';

import type { MapMarker, MapMarkerKind } from './MapAdapter';

export const MARKER_FONT_SIZE = 13;
export const PIN_HEIGHT = 28;
export const PIN_PADDING = 10;

const POSITION_RADIUS = 8;
const MIN_CLUSTER_RADIUS = 18;

interface MarkerColors {
  fill: string;
  stroke: string;
  text: string;
}

export function getMarkerColors(kind: MapMarkerKind, colorScheme: ColorScheme): MarkerColors {
  const colors = THEME_COLORS[colorScheme];
  return {
    pin: { fill: colors['on-navy'], stroke: colors.outline, text: colors.navy },
    selectedPin: { fill: colors.gold, stroke: colors.navy, text: colors.navy },
    cluster: { fill: colors.navy, stroke: colors['on-navy'], text: colors['on-navy'] },
    position: { fill: colors.primary, stroke: colors['on-navy'], text: colors['on-primary'] },
  }[kind];
}

/** The radius of a cluster grows with the digits of its count. */
export function getCircleRadius({ kind, label }: MapMarker): number {
  return kind === 'position'
    ? POSITION_RADIUS
    : Math.max(MIN_CLUSTER_RADIUS, 14 + 3 * label.length);
}
