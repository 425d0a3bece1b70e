import { useMemo } from 'react';

import type { Coordinates } from '@/types/geo';

import { CenterPin } from './CenterPin';
import { MapCanvas } from './MapCanvas';

const DISTRICT_ZOOM = 12;

export function MiniMap({ listing, onPress }: { listing: Coordinates; onPress?: () => void }) {
  const { lat, lng } = listing;
  const target = useMemo(() => ({ center: { lat, lng }, zoom: DISTRICT_ZOOM }), [lat, lng]);

  return (
    <MapCanvas target={target} isInteractive={false} onPress={onPress}>
      <CenterPin />
    </MapCanvas>
  );
}
