import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { PickedPdf } from '@/adapters/files/FileAdapter';
import { MAX_REPORT_BYTES } from '@/constants/inspection';
import { hasErrorStatus } from '@/lib/apiError';
import { getErrorMessage } from '@/lib/errorMessages';
import { openExternalUrl } from '@/lib/externalApps';
import { requireOnline } from '@/lib/guards';
import { cacheInspection, invalidateInspections } from '@/lib/inspection/inspectionCache';
import { fetchInspection, uploadInspectionReport } from '@/services/inspections';

interface ReportOpener {
  openReport: () => void;
  isOpening: boolean;
}

/** A `reportUrl` expires after five minutes, so each opening requests a new one. */
export function useOpenReport(inspectionId: string): ReportOpener {
  const { mutate, isPending } = useMutation({
    mutationFn: fetchInspection,
    onSuccess: ({ reportUrl }) =>
      reportUrl ? openExternalUrl(reportUrl) : invalidateInspections(),
  });
  return { openReport: () => requireOnline(() => mutate(inspectionId)), isOpening: isPending };
}

interface ReportUploader {
  pickReport: () => Promise<void>;
  /** Null unless an upload is running. `progress` runs from 0 to 1. */
  upload: { fileName: string; progress: number } | null;
  /** Why the last file was rejected. */
  fileError: string | undefined;
}

function isFileRejection(error: unknown): boolean {
  return hasErrorStatus(error, 413, 422);
}

export function useUploadReport(inspectionId: string): ReportUploader {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const [progress, setProgress] = useState(0);
  const [fileError, setFileError] = useState<string>();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (pdf: PickedPdf) => uploadInspectionReport(inspectionId, pdf, setProgress),
    onMutate: () => setProgress(0),
    onSuccess: cacheInspection,
    onError: (error) =>
      isFileRejection(error) ? setFileError(getErrorMessage(error)) : invalidateInspections(),
    meta: { isErrorHandled: isFileRejection },
  });

  async function pickReport(): Promise<void> {
    const pdf = await files.pickPdf();
    if (!pdf) return;
    const isTooLarge = pdf.sizeBytes > MAX_REPORT_BYTES;
    setFileError(isTooLarge ? t('errors.report_too_large') : undefined);
    if (!isTooLarge) mutate(pdf);
  }

  return {
    pickReport,
    upload: isPending ? { fileName: variables.name, progress } : null,
    fileError,
  };
}
