import Hash from 'lucide-react-native/icons/hash';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { changeSettings, useSettingsStore } from '@/store/useSettingsStore';

import { ChoiceRow } from './ChoiceRow';

export function DisplaySettingsRows() {
  const { t } = useTranslation();
  const settings = useSettingsStore();

  return (
    <RowGroup title={t('account.settings.title')}>
      <ChoiceRow
        icon={Languages}
        label={t('account.settings.language')}
        options={[
          { value: 'ar', label: LANGUAGE_NAMES.ar },
          { value: 'en', label: LANGUAGE_NAMES.en },
        ]}
        value={settings.locale}
        onChange={(locale) => changeSettings({ locale })}
      />
      {settings.locale === 'ar' && (
        <ChoiceRow
          icon={Hash}
          label={t('account.settings.digits')}
          options={[
            { value: 'latin', label: '123' },
            { value: 'arabic', label: '١٢٣' },
          ]}
          value={settings.digits}
          onChange={(digits) => changeSettings({ digits })}
        />
      )}
      <ChoiceRow
        icon={Palette}
        label={t('account.settings.theme')}
        options={[
          { value: 'system', label: t('account.settings.themes.system'), icon: SunMoon },
          { value: 'light', label: t('account.settings.themes.light'), icon: Sun },
          { value: 'dark', label: t('account.settings.themes.dark'), icon: Moon },
        ]}
        value={settings.theme}
        onChange={(theme) => changeSettings({ theme })}
      />
    </RowGroup>
  );
}
