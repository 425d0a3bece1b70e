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
      {INSPECTION_STATUSES.map((status) => (
        <Chip
          key={status}
          role="radio"
          label={t(`inspection.desk.queue.${status}`)}
          count={counts?.[status]}
          isSelected={status === selectedStatus}
          onPress={() => onSelect(status)}
        />
      ))}
    </ChipRow>
  );
}
