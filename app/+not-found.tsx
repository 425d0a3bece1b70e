import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.appName')}>
      <NotFoundState />
    </Screen>
  );
}
