import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppointmentCard } from '@/components/inspection/AppointmentCard';
import { InspectionLoader } from '@/components/inspection/InspectionLoader';
import { InspectionSignInGate } from '@/components/inspection/InspectionSignInGate';
import { InspectionTimeline } from '@/components/inspection/InspectionTimeline';
import { ReportFileCard } from '@/components/inspection/ReportFileCard';
import { RequestDetailsCard } from '@/components/inspection/RequestDetailsCard';
import { RequesterActions } from '@/components/inspection/RequesterActions';
import { ListingSummaryRow } from '@/components/listing/ListingSummaryRow';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function InspectionStatusScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('inspection.title')}>
      <InspectionSignInGate>
        <InspectionLoader inspectionId={id}>
          {(inspection) => (
            <ScrollBody>
              <Card>
                <ListingSummaryRow listing={inspection.listing} />
              </Card>
              {inspection.status === 'report_ready' && <ReportFileCard inspection={inspection} />}
              <AppointmentCard inspection={inspection} />
              <InspectionTimeline inspection={inspection} />
              <RequestDetailsCard inspection={inspection} />
              <RequesterActions inspection={inspection} />
            </ScrollBody>
          )}
        </InspectionLoader>
      </InspectionSignInGate>
    </Screen>
  );
}
