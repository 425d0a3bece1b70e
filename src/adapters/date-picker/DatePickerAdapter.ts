import type { ComponentType } from 'react';

import type { ColorScheme } from '@/constants/theme';
import type { Locale } from '@/types/api';

/** Values have no time zone: a date is `yyyy-MM-dd` and a time is `HH:mm`. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  minValue?: string;
  maxValue?: string;
  locale: Locale;
  colorScheme: ColorScheme;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

export interface DatePickerAdapter {
  /**
   * A dialog opens on mount, and calls either `onChange` or `onDismiss` once. An inline picker
   * calls `onChange` for every movement, and the caller supplies its container and Done button.
   */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
}
