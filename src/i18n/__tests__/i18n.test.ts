import { useSettingsStore } from '@/store/useSettingsStore';

import { i18n } from '..';

it('starts in Arabic', () => {
  expect(i18n.t('common.appName')).toBe('لقطة');
});

it('follows the language setting', () => {
  useSettingsStore.setState({ locale: 'en' });

  expect(i18n.t('common.appName')).toBe('Laqta');
});

it.each([
  [0, 'استوديو'],
  [1, 'غرفة واحدة'],
  [2, 'غرفتان'],
  [3, '3 غرف'],
  [11, '11 غرفة'],
  [100, '100 غرفة'],
])('uses the Arabic plural form for %d', (count, expected) => {
  expect(i18n.t('listing.bedrooms', { count })).toBe(expected);
});

it('writes counts in Arabic-Indic digits when the setting asks for them', () => {
  useSettingsStore.setState({ digits: 'arabic' });

  expect(i18n.t('listing.bedrooms', { count: 3 })).toBe('٣ غرف');
});

it('keeps Latin digits in English', () => {
  useSettingsStore.setState({ locale: 'en', digits: 'arabic' });

  expect(i18n.t('listing.bedrooms', { count: 3 })).toBe('3 beds');
});
