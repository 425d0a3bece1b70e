import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/components/ui/tones';
import type { InspectionRequest, InspectionStatus } from '@/types/api';

const TONES_BY_STATUS: Record<InspectionStatus, Tone> = {
  submitted: 'neutral',
  confirmed: 'primary',
  assigned: 'primary',
  inspected: 'primary',
  report_ready: 'success',
  cancelled: 'danger',
};

export function InspectionStatusBadge({ inspection }: { inspection: InspectionRequest }) {
  const { t } = useTranslation();
  const { status, isDateProposed } = inspection;
  return isDateProposed ? (
    <Badge tone="warning" label={t('inspection.appointment.proposed')} />
  ) : (
    <Badge tone={TONES_BY_STATUS[status]} label={t(`inspection.status.${status}`)} />
  );
}
