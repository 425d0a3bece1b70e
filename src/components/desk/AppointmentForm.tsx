import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DatePickerField } from '@/components/inspection/DatePickerField';
import { FieldError } from '@/components/ui/FieldError';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { Text } from '@/components/ui/Text';
import { MAX_APPOINTMENT_DAYS_AHEAD } from '@/constants/inspection';
import { useInspectionFormatters } from '@/hooks/inspection/useInspectionFormatters';
import { useUpdateInspection } from '@/hooks/inspection/useInspectionMutations';
import { hasFieldError } from '@/lib/apiError';
import {
  type Appointment,
  getRiyadhDay,
  isFutureAppointment,
  suggestAppointment,
} from '@/lib/inspection/inspectionSchedule';
import { buildRiyadhInstant } from '@/lib/riyadhTime';
import type { InspectionRequest } from '@/types/api';

interface AppointmentFormProps {
  inspection: InspectionRequest;
  onSaved?: () => void;
}

/** Confirms a submitted request, or reschedules a later one. */
export function AppointmentForm({ inspection, onSaved }: AppointmentFormProps) {
  const { t } = useTranslation();
  const { formatPreference } = useInspectionFormatters();
  const [{ day, time }, setAppointment] = useState(() => suggestAppointment(inspection));
  const { mutate, reset, isPending, error } = useUpdateInspection(inspection.id, onSaved);
  const isFirstAppointment = inspection.status === 'submitted';
  const isProposal = day !== inspection.preferredDate && inspection.canRequesterCancel;
  const isInvalid = !isFutureAppointment({ day, time }) || hasFieldError(error, 'confirmedAt');

  function changeAppointment(changes: Partial<Appointment>): void {
    reset();
    setAppointment({ day, time, ...changes });
  }

  function saveAppointment(): void {
    mutate({
      status: isFirstAppointment ? 'confirmed' : undefined,
      confirmedAt: buildRiyadhInstant(day, time),
    });
  }

  return (
    <>
      <Text color="muted">
        {t('inspection.desk.preference', { schedule: formatPreference(inspection) })}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        <DatePickerField
          mode="date"
          label={t('inspection.desk.date')}
          className="max-w-full grow"
          value={day}
          minValue={getRiyadhDay(0)}
          maxValue={getRiyadhDay(MAX_APPOINTMENT_DAYS_AHEAD - 1)}
          isInvalid={isInvalid}
          onChange={(value) => changeAppointment({ day: value })}
        />
        <DatePickerField
          mode="time"
          label={t('inspection.desk.time')}
          className="grow"
          value={time}
          isInvalid={isInvalid}
          onChange={(value) => changeAppointment({ time: value })}
        />
      </View>
      {isInvalid && <FieldError message={t('inspection.desk.appointmentError')} />}
      {isProposal && !isInvalid && (
        <Text variant="chip" color="warning">
          {t('inspection.desk.proposalHint')}
        </Text>
      )}
      <OnlineButton
        label={t(isProposal ? 'inspection.desk.propose' : 'inspection.desk.confirm')}
        disabled={isInvalid}
        isLoading={isPending}
        onPress={saveAppointment}
      />
    </>
  );
}
