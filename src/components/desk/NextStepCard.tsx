import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { InspectionRequest } from '@/types/api';

import { AppointmentForm } from './AppointmentForm';
import { EngineerForm } from './EngineerForm';
import { ReportForm } from './ReportForm';
import { VisitForm } from './VisitForm';

export function NextStepCard({ inspection }: { inspection: InspectionRequest }) {
  const { t } = useTranslation();
  switch (inspection.status) {
    case 'submitted':
      return (
        <StepCard title={t('inspection.desk.appointmentTitle')}>
          <AppointmentForm inspection={inspection} />
        </StepCard>
      );
    case 'confirmed':
      return (
        <StepCard title={t('inspection.desk.engineerTitle')}>
          <EngineerForm inspection={inspection} />
        </StepCard>
      );
    case 'assigned':
      return (
        <StepCard title={t('inspection.desk.visitTitle')}>
          <VisitForm inspection={inspection} />
        </StepCard>
      );
    case 'inspected':
      return (
        <StepCard title={t('inspection.desk.reportTitle')}>
          <ReportForm inspection={inspection} />
        </StepCard>
      );
    case 'report_ready':
      // A deleted requester's report is erased, and cannot be replaced.
      return inspection.reportUrl ? (
        <Card>
          <ReportForm inspection={inspection} />
        </Card>
      ) : null;
    case 'cancelled':
      return null;
  }
}

function StepCard({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="row" weight="bold" className="flex-1">
          {title}
        </Text>
        <Badge tone="gold" label={t('inspection.desk.nextStep')} />
      </View>
      {children}
    </Card>
  );
}
