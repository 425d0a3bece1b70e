import { useMemo } from 'react';
import { View } from 'react-native';

import type { Coordinates } from '@/types/geo';

import { CenterPin } from './CenterPin';
import { MapCanvas } from './MapCanvas';

const DISTRICT_ZOOM = 12;

export function MiniMap({ listing, onPress }: { listing: Coordinates; onPress?: () => void }) {
  const { lat, lng } = listing;
  const target = useMemo(() => ({ center: { lat, lng }, zoom: DISTRICT_ZOOM }), [lat, lng]);

  return (
    <View className="h-44 overflow-hidden rounded-tile border border-border">
      <MapCanvas target={target} isInteractive={false} onPress={onPress}>
        <CenterPin />
      </MapCanvas>
    </View>
  );
}
