import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateProps } from './EmptyState';

export function NotFoundState(props: Partial<EmptyStateProps>) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={Compass}
      title={t('common.notFound.title')}
      hint={t('common.notFound.hint')}
      action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
      {...props}
    />
  );
}
