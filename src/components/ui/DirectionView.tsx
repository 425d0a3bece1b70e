import { View, type ViewProps } from 'react-native';

import type { Direction } from '@/hooks/useDirection';

/** Lays its descendants out in `direction`. Unlike `I18nManager.forceRTL`, it needs no restart. */
export function DirectionView({
  direction,
  style,
  ...props
}: ViewProps & { direction: Direction }) {
  return <View dir={direction} style={[{ direction }, style]} {...props} />;
}
