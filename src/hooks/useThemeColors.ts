import { createContext, useContext } from 'react';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '@/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useAppColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Colour values for props that take no class name. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useAppColorScheme()];
}
