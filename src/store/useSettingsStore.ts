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

interface SettingsState extends Settings {
  /** Choices that no account has received yet, because they were made as a guest or offline. */
  unsavedSettings: Partial<Settings> | null;
}

export const useSettingsStore = create<SettingsState>()(
  persist(
    (): SettingsState => ({
      locale: 'ar',
      digits: 'latin',
      theme: 'system',
      unsavedSettings: null,
    }),
    createPersistOptions('settings', 1),
  ),
);

export function changeSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(({ unsavedSettings }) => ({
    ...changes,
    unsavedSettings: { ...unsavedSettings, ...changes },
  }));
}

export function pickSettings({ locale, digits, theme }: Settings): Settings {
  return { locale, digits, theme };
}

export function selectDigitSystem({ locale, digits }: Settings): DigitSystem {
  return locale === 'ar' ? digits : 'latin';
}
