import type { InspectionSlot, InspectionStatus } from '@/types/api';

/** The main path of a request, in order. */
export const INSPECTION_STEPS: InspectionStatus[] = [
  'submitted',
  'confirmed',
  'assigned',
  'inspected',
  'report_ready',
];
export const INSPECTION_STATUSES: InspectionStatus[] = [...INSPECTION_STEPS, 'cancelled'];
export const INSPECTION_SLOTS = ['morning', 'evening'] as const satisfies InspectionSlot[];

export const MAX_BOOKING_DAYS_AHEAD = 30;
export const MAX_APPOINTMENT_DAYS_AHEAD = 90;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_ENGINEER_NAME_LENGTH = 80;
export const MAX_CANCELLATION_REASON_LENGTH = 500;
export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_REPORT_BYTES = 20 * BYTES_PER_MEGABYTE;
