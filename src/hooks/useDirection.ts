import { useSettingsStore } from '@/store/useSettingsStore';

export type Direction = 'ltr' | 'rtl';

export function useDirection(): Direction {
  return useSettingsStore((settings) => (settings.locale === 'ar' ? 'rtl' : 'ltr'));
}
