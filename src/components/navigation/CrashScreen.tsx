import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { AppearanceProvider } from '@/bootstrap/AppearanceProvider';
import { EmptyState } from '@/components/ui/EmptyState';
import { i18n } from '@/i18n';

/** Replaces the root layout after a render error, so it cannot rely on that layout's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <AppearanceProvider>
      <EmptyState
        icon={TriangleAlert}
        title={i18n.t('common.crash.title')}
        hint={i18n.t('common.crash.hint')}
        action={{ label: i18n.t('common.retry'), onPress: retry }}
      />
    </AppearanceProvider>
  );
}
