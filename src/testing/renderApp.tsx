import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter } from 'expo-router/testing-library';

import { AdaptersContext } from '@/adapters/AdaptersContext';
import { useSettingsStore } from '@/store/useSettingsStore';

import { createFakeAdapters } from './fakeAdapters';
import { mockRoute } from './fakeApi';
import { advanceTime } from './timers';

export const TEST_TOKEN = 'test-token';

/**
 * Launches the whole app at `path`, in English, signed in as `user` if one is given.
 * `routes` adds screens by file name. Timers are fake from here on.
 */
export async function renderApp(
  path = '/',
  { user = null, settings = {}, adapters: adapterOverrides = {}, routes = {} } = {},
) {
  const adapters = { ...createFakeAdapters(), ...adapterOverrides };
  useSettingsStore.setState({ locale: 'en', ...settings });
  if (user) {
    await AsyncStorage.setItem('laqta.installationId', crypto.randomUUID());
    await adapters.tokenStorage.saveToken(TEST_TOKEN);
    mockRoute('GET /me', user);
  }

  renderRouter(
    { appDir: './app', overrides: routes },
    {
      initialUrl: path,
      wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
    },
  );
  await advanceTime(0);
  return { adapters };
}

/** Shows `element` as a screen of the app. */
export function renderInApp(element, options = {}) {
  return renderApp('/test-screen', { ...options, routes: { 'test-screen': () => element } });
}
