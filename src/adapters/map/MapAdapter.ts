import type { ComponentType } from 'react';

import type { ColorScheme } from '@/constants/theme';
import type { Locale } from '@/types/api';
import type { Coordinates, MapCamera } from '@/types/geo';

export const CAMERA_ANIMATION_MS = 500;

export type MapMarkerKind = 'pin' | 'selectedPin' | 'cluster' | 'position';

export interface MapMarker extends Coordinates {
  id: string;
  kind: MapMarkerKind;
  label: string;
  accessibilityLabel: string;
}

/** A north-up Web Mercator map that fills its parent. */
export interface MapViewProps {
  /** The map starts here, and animates to each new object. In between, the user moves it freely. */
  camera: MapCamera;
  markers: MapMarker[];
  isInteractive: boolean;
  colorScheme: ColorScheme;
  locale: Locale;
  /** The height that controls cover at the bottom. The attribution stays above it. */
  bottomInset: number;
  onLoad: () => void;
  onError: () => void;
  /** The user has touched the map, so the movements that follow may be theirs. */
  onTouchStart: () => void;
  /** Reports the end of every movement, and may report its frames too. */
  onCameraChange: (camera: MapCamera) => void;
  onMarkerPress?: (markerId: string) => void;
  /** A press that hits no marker. */
  onPress?: () => void;
}

export interface MapAdapter {
  /** False in a build without an access token; `MapView` must not be mounted then. */
  isConfigured: boolean;
  MapView: ComponentType<MapViewProps>;
}
