// Hermes has no Intl.PluralRules; without it i18next loses the Arabic two, few and many forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { createFormatters } from '@/lib/formatters';
import { selectDigitSystem, type Settings, useSettingsStore } from '@/store/useSettingsStore';

import { ar } from './ar';
import { en } from './en';

/** The digit system is part of the language tag, so that changing it re-renders every text. */
const ARABIC_DIGITS_LANGUAGE_TAG = 'ar-u-nu-arab';

function getLanguageTag(settings: Settings): string {
  return selectDigitSystem(settings) === 'arabic' ? ARABIC_DIGITS_LANGUAGE_TAG : settings.locale;
}

export const i18n = createInstance();

void i18n.init({
  resources: { ar: { translation: ar }, en: { translation: en } },
  lng: getLanguageTag(useSettingsStore.getState()),
  fallbackLng: 'ar',
  initAsync: false,
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add('number', (value: number) => {
  const settings = useSettingsStore.getState();
  return createFormatters(settings.locale, selectDigitSystem(settings)).formatNumber(value);
});

useSettingsStore.subscribe((settings) => {
  const languageTag = getLanguageTag(settings);
  if (languageTag !== i18n.language) void i18n.changeLanguage(languageTag);
});
