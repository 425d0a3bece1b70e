import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export default function DeskScreen() {
  const { t } = useTranslation();
  return <Screen isTab title={t('common.tabs.desk')} />;
}
