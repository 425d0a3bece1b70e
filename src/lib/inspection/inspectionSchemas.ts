import { z } from 'zod';

import { INSPECTION_SLOTS, MAX_BOOKING_DAYS_AHEAD } from '@/constants/inspection';
import { normalizePhone } from '@/lib/phone';

import { getRiyadhDay } from './inspectionSchedule';

export const inspectionRequestSchema = z.object({
  // The range is computed on each validation, because a form can stay open past midnight.
  preferredDate: z
    .string()
    .refine((day) => day >= getRiyadhDay(1) && day <= getRiyadhDay(MAX_BOOKING_DAYS_AHEAD)),
  slot: z.enum(INSPECTION_SLOTS),
  contactPhone: z.string().transform(normalizePhone).pipe(z.string()),
  notes: z.string(),
});
export type InspectionRequestValues = z.infer<typeof inspectionRequestSchema>;

export const engineerSchema = z.object({ engineerName: z.string().trim().min(1) });
export const cancellationSchema = z.object({ cancellationReason: z.string().trim().min(1) });
