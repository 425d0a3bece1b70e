import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CancelRequestRow } from '@/components/desk/CancelRequestRow';
import { NextStepCard } from '@/components/desk/NextStepCard';
import { RequestOverviewCard } from '@/components/desk/RequestOverviewCard';
import { ScheduleActions } from '@/components/desk/ScheduleActions';
import { AppointmentCard } from '@/components/inspection/AppointmentCard';
import { InspectionLoader } from '@/components/inspection/InspectionLoader';
import { InspectionSignInGate } from '@/components/inspection/InspectionSignInGate';
import { InspectionTimeline } from '@/components/inspection/InspectionTimeline';
import { RequestDetailsCard } from '@/components/inspection/RequestDetailsCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { isScheduled } from '@/lib/inspection/inspectionSchedule';

export default function DeskRequestScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useSignedInUser();
  if (user && user.role !== 'coordinator') return <Redirect href={`/inspections/${id}`} />;

  return (
    <Screen variant="navy" title={t('inspection.title')}>
      <InspectionSignInGate>
        <InspectionLoader inspectionId={id}>
          {(inspection) => (
            <ScrollBody>
              <RequestOverviewCard inspection={inspection} />
              <AppointmentCard inspection={inspection} />
              <NextStepCard inspection={inspection} />
              {isScheduled(inspection) && <ScheduleActions inspection={inspection} />}
              <RequestDetailsCard inspection={inspection} />
              <InspectionTimeline inspection={inspection} />
              {inspection.isOpen && <CancelRequestRow inspectionId={inspection.id} />}
            </ScrollBody>
          )}
        </InspectionLoader>
      </InspectionSignInGate>
    </Screen>
  );
}
