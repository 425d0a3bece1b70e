import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { InspectionRequest } from '@/types/api';

import { AppointmentForm } from './AppointmentForm';
import { EngineerForm } from './EngineerForm';

export function ScheduleActions({ inspection }: { inspection: InspectionRequest }) {
  const { t } = useTranslation();
  const [openSheetName, setOpenSheetName] = useState<'appointment' | 'engineer' | null>(null);
  const closeSheet = (): void => setOpenSheetName(null);

  return (
    <>
      <RowGroup>
        <ListRow
          icon={CalendarClock}
          label={t('inspection.desk.reschedule')}
          onPress={() => setOpenSheetName('appointment')}
        />
        {inspection.status === 'assigned' && (
          <ListRow
            icon={HardHat}
            label={t('inspection.desk.changeEngineer')}
            onPress={() => setOpenSheetName('engineer')}
          />
        )}
      </RowGroup>
      <Sheet
        isOpen={openSheetName === 'appointment'}
        title={t('inspection.desk.reschedule')}
        onClose={closeSheet}
      >
        <AppointmentForm inspection={inspection} onSaved={closeSheet} />
      </Sheet>
      <Sheet
        isOpen={openSheetName === 'engineer'}
        title={t('inspection.desk.changeEngineer')}
        onClose={closeSheet}
      >
        <EngineerForm inspection={inspection} onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
