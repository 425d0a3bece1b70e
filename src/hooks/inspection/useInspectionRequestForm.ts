import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { useSignedInUser } from '@/hooks/useSignedInUser';
import { hasFieldError } from '@/lib/apiError';
import { getRiyadhDay } from '@/lib/inspection/inspectionSchedule';
import {
  inspectionRequestSchema,
  type InspectionRequestValues,
} from '@/lib/inspection/inspectionSchemas';

import { useCreateInspection } from './useInspectionMutations';

interface InspectionRequestForm {
  control: Control<InspectionRequestValues>;
  hasTypedText: boolean;
  isSubmitting: boolean;
  submitRequest: () => void;
}

export function useInspectionRequestForm(listingId: string): InspectionRequestForm {
  const user = useSignedInUser();
  // One id for every attempt, so that a retry after a lost response creates no second request.
  const [id] = useState(randomUUID);
  const { mutate, isPending } = useCreateInspection();
  const { control, formState, handleSubmit, setError } = useForm<InspectionRequestValues>({
    resolver: zodResolver(inspectionRequestSchema),
    defaultValues: {
      preferredDate: getRiyadhDay(1),
      slot: 'morning',
      // The local form has no plus sign for a right-to-left field to move.
      contactPhone: user?.phone?.replace(/^\+966/, '0') ?? '',
      notes: '',
    },
  });

  function showFieldErrors(error: Error): void {
    for (const name of ['preferredDate', 'contactPhone'] as const) {
      if (hasFieldError(error, name)) setError(name, { type: 'server' }, { shouldFocus: true });
    }
  }

  return {
    control,
    hasTypedText: Boolean(formState.dirtyFields.notes || formState.dirtyFields.contactPhone),
    isSubmitting: isPending,
    submitRequest: handleSubmit((values) =>
      mutate({ id, listingId, ...values }, { onError: showFieldErrors }),
    ),
  };
}
