import * as z from 'zod/mini';

import { INSPECTION_SLOTS, MAX_BOOKING_DAYS_AHEAD } from '@/constants/inspection';

import { getRiyadhDay } from './inspectionSchedule';
import { normalizePhone } from './phone';

const requiredText = z.string().check(z.trim(), z.minLength(1));

export const inspectionRequestSchema = z.object({
  // The range is computed on each validation, because a form can stay open past midnight.
  preferredDate: z
    .string()
    .check(
      z.refine((day) => day >= getRiyadhDay(1) && day <= getRiyadhDay(MAX_BOOKING_DAYS_AHEAD)),
    ),
  slot: z.enum(INSPECTION_SLOTS),
  contactPhone: z.pipe(
    z.transform((text: string) => normalizePhone(text)),
    z.string(),
  ),
  notes: z.string(),
});
export type InspectionRequestValues = z.infer<typeof inspectionRequestSchema>;

export const engineerSchema = z.object({ engineerName: requiredText });
export const cancellationSchema = z.object({ cancellationReason: requiredText });
