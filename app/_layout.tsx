import { Stack } from 'expo-router';

import { AppProviders } from '@/bootstrap/AppProviders';
import { BackgroundTasks } from '@/bootstrap/BackgroundTasks';
import { useIsAppReady } from '@/bootstrap/useIsAppReady';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

/** A screen opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which competes with galleries and charts.
  fullScreenGestureEnabled: false,
};

export default function RootLayout() {
  const isReady = useIsAppReady();
  if (!isReady) return null;

  return (
    <AppProviders>
      <Stack screenOptions={SCREEN_OPTIONS} />
      <BackgroundTasks />
    </AppProviders>
  );
}
