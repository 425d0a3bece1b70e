import type { PickedPdf } from '@/adapters/files/FileAdapter';
import { apiClient } from '@/lib/apiClient';
import type { InspectionChanges, InspectionRequest, Page, Schemas } from '@/types/api';
import type { paths } from '@/types/api.generated';

/** The timeout covers the whole request: 20 MB takes this long at 270 kbit/s. */
const REPORT_UPLOAD_TIMEOUT_MS = 600_000;

function buildInspectionPath(inspectionId: string): string {
  return `/inspections/${encodeURIComponent(inspectionId)}`;
}

export async function fetchInspections(
  params: paths['/inspections']['get']['parameters']['query'],
): Promise<Page<InspectionRequest>> {
  const { data } = await apiClient.get<Page<InspectionRequest>>('/inspections', { params });
  return data;
}

export async function fetchOpenInspection(listingId: string): Promise<InspectionRequest | null> {
  const { results } = await fetchInspections({ listingId });
  return results.find((inspection) => inspection.isOpen) ?? null;
}

export async function fetchInspectionCounts(): Promise<Schemas['InspectionCounts']> {
  const { data } = await apiClient.get<Schemas['InspectionCounts']>('/inspections/counts');
  return data;
}

export async function fetchInspection(inspectionId: string): Promise<InspectionRequest> {
  const { data } = await apiClient.get<InspectionRequest>(buildInspectionPath(inspectionId));
  return data;
}

export async function createInspection(
  body: Schemas['InspectionCreateRequest'],
): Promise<InspectionRequest> {
  const { data } = await apiClient.post<InspectionRequest>('/inspections', body);
  return data;
}

export async function updateInspection(
  inspectionId: string,
  changes: InspectionChanges,
): Promise<InspectionRequest> {
  const path = buildInspectionPath(inspectionId);
  const { data } = await apiClient.patch<InspectionRequest>(path, changes);
  return data;
}

export async function cancelInspection(
  inspectionId: string,
  body: Schemas['InspectionCancelRequest'],
): Promise<InspectionRequest> {
  const path = `${buildInspectionPath(inspectionId)}/cancel`;
  const { data } = await apiClient.post<InspectionRequest>(path, body);
  return data;
}

/** `onProgress` receives values from 0 to 1. */
export async function uploadInspectionReport(
  inspectionId: string,
  pdf: PickedPdf,
  onProgress: (progress: number) => void,
): Promise<InspectionRequest> {
  const path = `${buildInspectionPath(inspectionId)}/report`;
  const formData = new FormData();
  formData.append('file', pdf.formPart);
  const { data } = await apiClient.putForm<InspectionRequest>(path, formData, {
    timeout: REPORT_UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
  });
  return data;
}
