import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState } from 'react';

import type { MapAdapter, MapViewProps } from './MapAdapter';
import { MapboxMapView } from './MapboxMapView';

export function createMapboxAdapter(accessToken: string | undefined): MapAdapter {
  let initialization: Promise<void> | undefined;

  // Android crashes on constructing a map without a token, and `setTelemetryEnabled` constructs one.
  function initializeMapbox(): Promise<void> {
    initialization ??= setAccessToken(accessToken ?? null).then(() => setTelemetryEnabled(false));
    return initialization;
  }

  function InitializedMapView(props: MapViewProps) {
    const [isInitialized, setIsInitialized] = useState(false);
    const handleError = useEffectEvent(props.onError);

    useEffect(() => {
      initializeMapbox().then(
        () => setIsInitialized(true),
        () => handleError(),
      );
    }, []);

    return isInitialized ? <MapboxMapView {...props} /> : null;
  }

  return { isConfigured: Boolean(accessToken), MapView: InitializedMapView };
}
