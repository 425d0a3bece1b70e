import type { ThemeColor } from '@/constants/theme';

/** Pairs of a fill and the colour that is legible on it. */
export const TONES = {
  primary: { className: 'bg-tint', color: 'primary' },
  neutral: { className: 'bg-field', color: 'muted' },
  success: { className: 'bg-success-tint', color: 'success' },
  warning: { className: 'bg-warning-tint', color: 'warning' },
  danger: { className: 'bg-danger-tint', color: 'danger' },
  gold: { className: 'bg-gold', color: 'navy' },
  overlay: { className: 'bg-black/60', color: 'on-navy' },
} as const satisfies Record<string, { className: string; color: ThemeColor }>;

export type Tone = keyof typeof TONES;
