import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { buildRiyadhInstant, convertToRiyadhTime } from '@/lib/riyadhTime';
import type { InspectionRequest, InspectionSlot } from '@/types/api';

/** `day` is `yyyy-MM-dd` and `time` is `HH:mm`, both in Riyadh. */
export interface Appointment {
  day: string;
  time: string;
}

const DEFAULT_TIMES: Record<InspectionSlot, string> = { morning: '09:00', evening: '16:00' };

/** The `yyyy-MM-dd` day that is `daysAhead` after today in Riyadh. */
export function getRiyadhDay(daysAhead: number): string {
  return format(addDays(convertToRiyadhTime(new Date()), daysAhead), 'yyyy-MM-dd');
}

export function isFutureInstant(instant: string): boolean {
  return Date.parse(instant) > Date.now();
}

export function isFutureAppointment({ day, time }: Appointment): boolean {
  return isFutureInstant(buildRiyadhInstant(day, time));
}

/** The current appointment, or else the requester's preference; tomorrow once that has passed. */
export function suggestAppointment(inspection: InspectionRequest): Appointment {
  const confirmedAt = inspection.confirmedAt && convertToRiyadhTime(inspection.confirmedAt);
  const appointment = confirmedAt
    ? { day: format(confirmedAt, 'yyyy-MM-dd'), time: format(confirmedAt, 'HH:mm') }
    : { day: inspection.preferredDate, time: DEFAULT_TIMES[inspection.slot] };
  return isFutureAppointment(appointment) ? appointment : { ...appointment, day: getRiyadhDay(1) };
}

/** Whether the visit has an appointment and has not taken place. */
export function isScheduled({ status }: InspectionRequest): boolean {
  return status === 'confirmed' || status === 'assigned';
}

/** Whether the day of the visit has ended without one. */
export function isOverdue(inspection: InspectionRequest): boolean {
  if (inspection.status !== 'submitted' && !isScheduled(inspection)) return false;
  const dueDate = convertToRiyadhTime(inspection.confirmedAt ?? inspection.preferredDate);
  return format(dueDate, 'yyyy-MM-dd') < getRiyadhDay(0);
}
