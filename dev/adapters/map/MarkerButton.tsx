import type { MapMarker } from '@/adapters/map/MapAdapter';
import {
  getCircleRadius,
  getMarkerColors,
  MARKER_FONT_SIZE,
  PIN_HEIGHT,
  PIN_PADDING,
} from '@/adapters/map/markerAppearance';
import { FONT_FAMILIES } from '@/constants/fonts';
import { type ColorScheme, FLOATING_SHADOW, THEME_COLORS } from '@/constants/theme';
import type { Locale } from '@/types/api';

interface MarkerButtonProps {
  marker: MapMarker;
  colorScheme: ColorScheme;
  locale: Locale;
  onPress: () => void;
}

export function MarkerButton({ marker, colorScheme, locale, onPress }: MarkerButtonProps) {
  const { fill, stroke, text } = getMarkerColors(marker.kind, colorScheme);
  const diameter = 2 * getCircleRadius(marker) + 4;
  const halo = `0 0 0 5px ${THEME_COLORS[colorScheme].primary}33`;
  const shape =
    marker.kind === 'cluster' || marker.kind === 'position'
      ? { width: diameter, height: diameter, padding: 0, borderWidth: 2, boxShadow: halo }
      : { height: PIN_HEIGHT, padding: `0 ${PIN_PADDING}px`, borderWidth: 1, ...FLOATING_SHADOW };

  return (
    <button
      type="button"
      dir="auto"
      aria-label={marker.accessibilityLabel}
      aria-pressed={marker.kind === 'selectedPin'}
      onClick={onPress}
      style={{
        ...shape,
        display: 'block',
        borderRadius: 999,
        borderStyle: 'solid',
        borderColor: stroke,
        background: fill,
        color: text,
        fontFamily: FONT_FAMILIES[locale].bold,
        fontSize: MARKER_FONT_SIZE,
        whiteSpace: 'nowrap',
        cursor: 'pointer',
        pointerEvents: marker.kind === 'position' ? 'none' : 'auto',
      }}
    >
      {marker.label}
    </button>
  );
}
