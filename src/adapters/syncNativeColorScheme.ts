import { Appearance } from 'react-native';

import { useSettingsStore } from '@/store/useSettingsStore';

/** Applies the theme setting to what the system draws: the keyboard, dialogs and the share sheet. */
export function syncNativeColorScheme(): void {
  useSettingsStore.subscribe(({ theme }, previous) => {
    if (theme === previous.theme) return;
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  });
}
