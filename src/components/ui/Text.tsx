import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FONT_FAMILIES, type FontWeight } from '@/constants/fonts';
import type { ThemeColor } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useSettingsStore } from '@/store/useSettingsStore';
import type { Locale } from '@/types/api';

const VARIANTS = {
  display: { fontSize: 28, weight: 'bold' },
  title: { fontSize: 22, weight: 'bold' },
  price: { fontSize: 20, weight: 'bold' },
  section: { fontSize: 17, weight: 'bold' },
  row: { fontSize: 15, weight: 'medium' },
  body: { fontSize: 14, weight: 'regular' },
  chip: { fontSize: 13, weight: 'medium' },
  caption: { fontSize: 12, weight: 'regular' },
  micro: { fontSize: 11, weight: 'medium' },
} as const satisfies Record<string, { fontSize: number; weight: FontWeight }>;

/** Below 1.6, Arabic hamzas and dots are clipped. */
const LINE_HEIGHT_RATIOS: Record<Locale, number> = { ar: 1.65, en: 1.4 };

/** React Native's Text swaps left and right in a right-to-left layout. */
const ALIGNMENT_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

export const MAX_FONT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: FontWeight;
  color?: ThemeColor;
  align?: keyof typeof ALIGNMENT_CLASSES;
  /** Selects the typeface; the interface language by default. */
  locale?: Locale;
}

export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = 'foreground',
  align = 'start',
  locale,
  className,
  style,
  ...props
}: TextProps) {
  const colors = useThemeColors();
  const textLocale = useSettingsStore((settings) => locale ?? settings.locale);
  const { fontSize } = VARIANTS[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(ALIGNMENT_CLASSES[align], className)}
      style={[
        {
          color: colors[color],
          fontFamily: FONT_FAMILIES[textLocale][weight],
          fontSize,
          lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIOS[textLocale]),
        },
        style,
      ]}
      {...props}
    />
  );
}
