import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';

/** An eased ramp: a linear one leaves a visible band where it ends. */
const COLORS = [
  'rgba(4, 10, 20, 0.88)',
  'rgba(4, 10, 20, 0.7)',
  'rgba(4, 10, 20, 0.4)',
  'rgba(4, 10, 20, 0.12)',
  'rgba(4, 10, 20, 0)',
] as const;
const LOCATIONS = [0, 0.32, 0.56, 0.8, 1] as const;
const TOP = { x: 0, y: 0 };
const BOTTOM = { x: 0, y: 1 };

interface ScrimProps {
  edge: 'top' | 'bottom';
  height: number;
}

/** Darkens one edge of a photo or video, so that white text stays legible over it. */
export const Scrim = memo(function Scrim({ edge, height }: ScrimProps) {
  return (
    <LinearGradient
      colors={COLORS}
      locations={LOCATIONS}
      start={edge === 'top' ? TOP : BOTTOM}
      end={edge === 'top' ? BOTTOM : TOP}
      style={{ position: 'absolute', [edge]: 0, width: '100%', height, pointerEvents: 'none' }}
    />
  );
});
