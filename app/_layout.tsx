import { Stack } from 'expo-router';

import { AppProviders } from '@/bootstrap/AppProviders';
import { BackgroundTasks } from '@/bootstrap/BackgroundTasks';
import { useIsAppReady } from '@/bootstrap/useIsAppReady';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

/** A screen opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const isReady = useIsAppReady();
  if (!isReady) return null;

  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
      <BackgroundTasks />
    </AppProviders>
  );
}
