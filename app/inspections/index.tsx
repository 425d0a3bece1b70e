import { useTranslation } from 'react-i18next';

import { InspectionSignInGate } from '@/components/inspection/InspectionSignInGate';
import { OwnInspectionList } from '@/components/inspection/OwnInspectionList';
import { Screen } from '@/components/ui/Screen';

export default function MyInspectionsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('inspection.list.title')}>
      <InspectionSignInGate>
        <OwnInspectionList />
      </InspectionSignInGate>
    </Screen>
  );
}
