import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { DigitSystem } from '@/lib/digits';
import type { Locale, ThemePreference } from '@/types/api';

import { createPersistOptions } from './persistence';

export interface Settings {
  locale: Locale;
  /** The digits of the Arabic interface. English always uses Latin digits. */
  digits: DigitSystem;
  theme: ThemePreference;
}

export const useSettingsStore = create<Settings>()(
  persist(
    (): Settings => ({ locale: 'ar', digits: 'latin', theme: 'system' }),
    createPersistOptions('settings', 1),
  ),
);

export function selectDigitSystem({ locale, digits }: Settings): DigitSystem {
  return locale === 'ar' ? digits : 'latin';
}
