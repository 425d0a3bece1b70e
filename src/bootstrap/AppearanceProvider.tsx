import { DarkTheme, DefaultTheme, LocaleProvider, type Theme, ThemeProvider } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { DirectionView } from '@/components/ui/DirectionView';
import { ThemeView } from '@/components/ui/ThemeView';
import { type ColorScheme, THEME_COLORS } from '@/constants/theme';
import { useDirection } from '@/hooks/useDirection';
import { useSettingsStore } from '@/store/useSettingsStore';

const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: THEME_COLORS.light.page },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: THEME_COLORS.dark.page } },
};

/** Applies the theme and the layout direction from the settings, without a restart. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const theme = useSettingsStore((settings) => settings.theme);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  const direction = useDirection();

  return (
    <DirectionView direction={direction} className="flex-1">
      <ThemeView colorScheme={colorScheme} className="flex-1 bg-page">
        <LocaleProvider direction={direction}>
          <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>{children}</ThemeProvider>
        </LocaleProvider>
      </ThemeView>
    </DirectionView>
  );
}
