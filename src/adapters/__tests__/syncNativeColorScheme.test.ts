import { Appearance } from 'react-native';

import { changeSettings } from '@/store/useSettingsStore';

import { syncNativeColorScheme } from '../syncNativeColorScheme';

it('overrides the native colour scheme until the theme follows the system again', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  syncNativeColorScheme();

  changeSettings({ theme: 'dark' });
  changeSettings({ locale: 'en' });
  changeSettings({ theme: 'system' });

  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});
