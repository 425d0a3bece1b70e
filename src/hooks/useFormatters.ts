import { useMemo } from 'react';

import { createFormatters, type Formatters } from '@/lib/formatters';
import { selectDigitSystem, useSettingsStore } from '@/store/useSettingsStore';

export function useFormatters(): Formatters {
  const locale = useSettingsStore((settings) => settings.locale);
  const digitSystem = useSettingsStore(selectDigitSystem);
  return useMemo(() => createFormatters(locale, digitSystem), [locale, digitSystem]);
}
