import { type PropsWithChildren, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { MapMarker, MapViewProps } from '@/adapters/map/MapAdapter';
import type { ButtonProps } from '@/components/ui/Button';
import { DirectionView } from '@/components/ui/DirectionView';
import { Spinner } from '@/components/ui/Spinner';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useMapLoading } from '@/hooks/map/useMapLoading';
import { useAppColorScheme } from '@/hooks/useThemeColors';
import { calculateRegion, type MapInsets } from '@/lib/map/mapGeometry';
import { useSettingsStore } from '@/store/useSettingsStore';
import type { Coordinates, MapCamera, MapRegion, MapTarget } from '@/types/geo';

import { MapFailure } from './MapFailure';

const NO_MARKERS: MapMarker[] = [];
const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

interface MapCanvasProps
  extends
    PropsWithChildren,
    Partial<Pick<MapViewProps, 'markers' | 'isInteractive' | 'onMarkerPress' | 'onPress'>> {
  /** The map animates to each new object, so keep it in state or memoize it. */
  target: MapTarget;
  insets?: MapInsets;
  /** What the user can do instead when the map does not load. */
  failureAction?: ButtonProps;
  onRegionChange?: (region: MapRegion) => void;
  /** Called when the map comes to rest after a gesture, but not after moving to `target`. */
  onUserMove?: (center: Coordinates) => void;
}

/** A map with its loading and failure states. It fills its parent, and `children` overlay it. */
export function MapCanvas({
  target,
  markers = NO_MARKERS,
  isInteractive = true,
  insets = NO_INSETS,
  failureAction,
  onRegionChange,
  onUserMove,
  children,
  ...pressHandlers
}: MapCanvasProps) {
  const { isConfigured, MapView } = useAdapters().map;
  const colorScheme = useAppColorScheme();
  const locale = useSettingsStore((settings) => settings.locale);
  const loading = useMapLoading(isConfigured);
  const { size, targetCamera, userCamera, ...cameraHandlers } = useMapCamera(target, insets);
  const visibleCamera = userCamera ?? targetCamera;

  const reportRegion = useEffectEvent((region: MapRegion) => onRegionChange?.(region));
  useEffect(() => {
    reportRegion(calculateRegion(visibleCamera, size));
  }, [visibleCamera, size]);

  const reportUserMove = useEffectEvent((camera: MapCamera) => onUserMove?.(camera.center));
  useEffect(() => {
    if (userCamera) reportUserMove(userCamera);
  }, [userCamera]);

  return (
    <View className="flex-1 overflow-hidden bg-field" onLayout={cameraHandlers.handleLayout}>
      {isConfigured && (
        <DirectionView direction="ltr" style={StyleSheet.absoluteFill}>
          <MapView
            key={loading.retryCount}
            camera={targetCamera}
            markers={markers}
            isInteractive={isInteractive}
            colorScheme={colorScheme}
            locale={locale}
            bottomInset={insets.bottom}
            onLoad={loading.handleLoad}
            onError={loading.handleError}
            onTouchStart={cameraHandlers.handleTouchStart}
            onCameraChange={(camera) => {
              // A loading map reports its style's default camera.
              if (loading.status === 'loaded') cameraHandlers.handleCameraChange(camera);
            }}
            {...pressHandlers}
          />
        </DirectionView>
      )}
      {loading.status === 'loaded' ? (
        children
      ) : (
        <View
          className="absolute inset-0 items-center justify-center bg-field"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          {loading.status === 'loading' ? (
            <Spinner />
          ) : (
            <MapFailure
              action={failureAction}
              onRetry={isConfigured ? loading.retryLoading : undefined}
            />
          )}
        </View>
      )}
    </View>
  );
}
