import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import { hasErrorStatus, hasFieldError } from '@/lib/apiError';
import { cacheInspection, invalidateInspections } from '@/lib/inspection/inspectionCache';
import { cancelInspection, createInspection, updateInspection } from '@/services/inspections';
import { showToast } from '@/store/useToastStore';
import type { InspectionChanges, InspectionRequest, Schemas } from '@/types/api';

type InspectionMutation<Body> = UseMutationResult<InspectionRequest, Error, Body>;

/** A 409 means that the screen shows an outdated status. */
function refetchAfterConflict(error: Error): void {
  if (hasErrorStatus(error, 409)) invalidateInspections();
}

export function useCreateInspection(): InspectionMutation<Schemas['InspectionCreateRequest']> {
  const { t } = useTranslation();
  const { pushGateway } = useAdapters();
  return useMutation({
    mutationFn: createInspection,
    onSuccess: (inspection) => {
      cacheInspection(inspection);
      showToast({ message: t('inspection.request.submitted'), tone: 'success' });
      void pushGateway.requestPermission();
    },
    onError: refetchAfterConflict,
    meta: {
      isErrorHandled: (error) =>
        hasFieldError(error, 'preferredDate') || hasFieldError(error, 'contactPhone'),
    },
  });
}

export function useUpdateInspection(
  inspectionId: string,
  onSaved?: () => void,
): InspectionMutation<InspectionChanges> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (changes) => updateInspection(inspectionId, changes),
    onSuccess: (inspection, { status }) => {
      cacheInspection(inspection);
      const message = t(status ? 'inspection.desk.stepSaved' : 'inspection.desk.saved');
      showToast({ message, tone: 'success' });
      onSaved?.();
    },
    onError: refetchAfterConflict,
    meta: { isErrorHandled: (error) => hasFieldError(error, 'confirmedAt') },
  });
}

export function useCancelInspection(
  inspectionId: string,
): InspectionMutation<Schemas['InspectionCancelRequest']> {
  return useMutation({
    mutationFn: (body) => cancelInspection(inspectionId, body),
    onSuccess: cacheInspection,
    onError: refetchAfterConflict,
  });
}
