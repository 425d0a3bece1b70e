import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';

import { createAbuseReport } from '@/services/moderation';
import type { AbuseReason } from '@/types/api';

export type AbuseReportTarget = { listingId: string } | { userId: string };

const reportSchema = z
  .object({ reason: z.custom<AbuseReason>().nullable(), notes: z.string().trim() })
  .refine(({ reason, notes }) => reason !== 'other' || notes !== '', { path: ['notes'] });

export interface AbuseReportForm {
  control: Control<z.infer<typeof reportSchema>>;
  isSending: boolean;
  submitReport: () => void;
}

export function useAbuseReportForm(target: AbuseReportTarget, onSent: () => void): AbuseReportForm {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { reason: null, notes: '' },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: createAbuseReport,
    onSuccess: () => {
      onSent();
      reset();
    },
  });
  const submitForm = handleSubmit(({ reason, notes }) => {
    if (reason) mutate({ ...target, reason, notes });
  });

  return { control, isSending: isPending, submitReport: () => void submitForm() };
}
