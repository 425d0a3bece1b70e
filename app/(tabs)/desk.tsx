import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InspectionQueue } from '@/components/desk/InspectionQueue';
import { QueueChips } from '@/components/desk/QueueChips';
import { Screen } from '@/components/ui/Screen';
import { useInspectionCounts } from '@/hooks/inspection/useInspections';
import type { InspectionStatus } from '@/types/api';

export default function DeskScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<InspectionStatus>('submitted');
  const { data: counts } = useInspectionCounts();
  const openCount = Object.values(counts ?? {}).reduce((total, count) => total + count, 0);

  return (
    <Screen
      isTab
      variant="navy"
      title={t('inspection.desk.title')}
      subtitle={counts && t('inspection.desk.openCount', { count: openCount })}
    >
      <QueueChips selectedStatus={status} counts={counts} onSelect={setStatus} />
      <InspectionQueue key={status} status={status} />
    </Screen>
  );
}
