import { apiClient } from '@/lib/apiClient';
import type { Media } from '@/types/api';

/** Android's timeout covers sending the whole body, so a slow connection needs a longer one. */
const CHUNK_TIMEOUT_MS = 60_000;

/** Repeating the call creates nothing, and returns the media with its `receivedBytes`. */
export async function createMedia({
  id,
  kind,
  sizeBytes,
}: Pick<Media, 'id' | 'kind' | 'sizeBytes'>): Promise<Media> {
  const { data } = await apiClient.post<Media>('/media', { id, kind, sizeBytes });
  return data;
}

export async function fetchMedia(mediaId: string): Promise<Media> {
  const { data } = await apiClient.get<Media>(`/media/${mediaId}`);
  return data;
}

export async function restartMedia(mediaId: string): Promise<Media> {
  const { data } = await apiClient.post<Media>(`/media/${mediaId}/restart`);
  return data;
}

export async function uploadChunk(
  media: Media,
  chunk: ArrayBuffer,
  signal: AbortSignal,
): Promise<Media> {
  const { data } = await apiClient.post<Media>(`/media/${media.id}/chunks`, chunk, {
    params: { offset: media.receivedBytes },
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: CHUNK_TIMEOUT_MS,
    signal,
  });
  return data;
}
