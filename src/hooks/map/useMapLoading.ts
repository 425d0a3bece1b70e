import { useEffect, useState } from 'react';

/** Mapbox reports no loading error on Android, so a map that takes this long counts as failed. */
export const MAP_LOAD_TIMEOUT_MS = 15_000;

type MapStatus = 'loading' | 'loaded' | 'failed';

interface MapLoading {
  status: MapStatus;
  /** The key of the map view: a retry mounts a new one. */
  retryCount: number;
  handleLoad: () => void;
  handleError: () => void;
  retryLoading: () => void;
}

export function useMapLoading(isConfigured: boolean): MapLoading {
  const [status, setStatus] = useState<MapStatus>(isConfigured ? 'loading' : 'failed');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (status !== 'loading') return;
    const timeout = setTimeout(() => setStatus('failed'), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [status]);

  return {
    status,
    retryCount,
    handleLoad: () => setStatus('loaded'),
    // iOS also reports single tiles, which must not hide a map that has loaded.
    handleError: () => setStatus((current) => (current === 'loaded' ? current : 'failed')),
    retryLoading: () => {
      setRetryCount(retryCount + 1);
      setStatus('loading');
    },
  };
}
