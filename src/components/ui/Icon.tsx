import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ThemeColor } from '@/constants/theme';
import { useDirection } from '@/hooks/useDirection';
import { useThemeColors } from '@/hooks/useThemeColors';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ThemeColor;
  strokeWidth?: number;
  isFilled?: boolean;
  /** Mirrors the icon in a right-to-left layout; for arrows and chevrons. */
  isDirectional?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  strokeWidth = 2,
  isFilled,
  isDirectional,
}: IconProps) {
  const colorValue = useThemeColors()[color];
  const isMirrored = useDirection() === 'rtl' && isDirectional;

  return (
    <View aria-hidden style={isMirrored ? { transform: [{ scaleX: -1 }] } : undefined}>
      <Glyph
        size={size}
        color={colorValue}
        strokeWidth={strokeWidth}
        fill={isFilled ? colorValue : 'none'}
      />
    </View>
  );
}
