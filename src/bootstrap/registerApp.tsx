import '@expo/metro-runtime';
import '../../global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { type Adapters, AdaptersContext } from '@/adapters/AdaptersContext';
import { buildApiUrl, setApiUrl } from '@/lib/apiClient';
import { monitorConnectivity } from '@/lib/connectivity';

const routeContext = require.context('../../app', true, /\.tsx$/);

export function registerApp(adapters: Adapters, apiUrl: string): void {
  void SplashScreen.preventAutoHideAsync();
  setApiUrl(apiUrl);
  monitorConnectivity(buildApiUrl('/health'));

  registerRootComponent(() => (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  ));
}
