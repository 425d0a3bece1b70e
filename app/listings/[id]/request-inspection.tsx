import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { InspectionRequestGate } from '@/components/inspection/InspectionRequestGate';
import { InspectionSignInGate } from '@/components/inspection/InspectionSignInGate';
import { Screen } from '@/components/ui/Screen';

export default function RequestInspectionScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('inspection.request.title')}>
      <InspectionSignInGate>
        <InspectionRequestGate listingId={id} />
      </InspectionSignInGate>
    </Screen>
  );
}
