import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/useThemeColors';

/** "#1E63B5" becomes "30 99 181", the form to which Tailwind can add an opacity. */
function convertHexToChannels(hex: string): string {
  return [1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16)).join(' ');
}

function createThemeVariables(colors: ThemeColors): ReturnType<typeof vars> {
  const entries = Object.entries(colors).map(([name, hex]) => [
    `--color-${name}`,
    convertHexToChannels(hex),
  ]);
  return vars(Object.fromEntries(entries));
}

const THEME_VARIABLES = {
  light: createThemeVariables(THEME_COLORS.light),
  dark: createThemeVariables(THEME_COLORS.dark),
};

/** Resolves the theme colours of its descendants in `colorScheme`. */
export function ThemeView({
  colorScheme,
  style,
  ...props
}: ViewProps & { colorScheme: ColorScheme }) {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View style={[THEME_VARIABLES[colorScheme], style]} {...props} />
    </ColorSchemeContext>
  );
}
