import palette from './palette.json';

export type ColorScheme = keyof typeof palette;
export type ThemeColor = keyof typeof palette.light;
export type ThemeColors = Record<ThemeColor, string>;

/** Each name is also a Tailwind colour: `bg-card`, `border-border`, `bg-navy/60`. */
export const THEME_COLORS: Record<ColorScheme, ThemeColors> = palette;

/** Lifts a control that floats over a photo, a map or the page. */
export const FLOATING_SHADOW = { boxShadow: '0 4px 16px rgba(11, 29, 58, 0.16)' } as const;
