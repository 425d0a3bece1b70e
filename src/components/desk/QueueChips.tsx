import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { INSPECTION_STATUSES } from '@/constants/inspection';
import type { InspectionStatus } from '@/types/api';

interface QueueChipsProps {
  selectedStatus: InspectionStatus;
  counts: Partial<Record<InspectionStatus, number>> | undefined;
  onSelect: (status: InspectionStatus) => void;
}

export function QueueChips({ selectedStatus, counts, onSelect }: QueueChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow className="border-b border-border bg-card py-1.5">
      {INSPECTION_STATUSES.map((status) => {
        const queue = t(`inspection.desk.queue.${status}`);
        const value = counts?.[status];
        return (
          <Chip
            key={status}
            role="radio"
            label={value ? t('inspection.desk.queueWithCount', { queue, value }) : queue}
            isSelected={status === selectedStatus}
            onPress={() => onSelect(status)}
          />
        );
      })}
    </ChipRow>
  );
}
