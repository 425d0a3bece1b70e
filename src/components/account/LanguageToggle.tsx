import Globe from 'lucide-react-native/icons/globe';

import { Chip } from '@/components/ui/Chip';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { changeSettings, useSettingsStore } from '@/store/useSettingsStore';

/** Names the other language in that language, for someone who cannot read the current one. */
export function LanguageToggle() {
  const otherLocale = useSettingsStore(({ locale }) => (locale === 'ar' ? 'en' : 'ar'));
  return (
    <Chip
      icon={Globe}
      label={LANGUAGE_NAMES[otherLocale]}
      onPress={() => changeSettings({ locale: otherLocale })}
    />
  );
}
