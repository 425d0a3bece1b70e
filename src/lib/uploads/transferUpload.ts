import type { FileAdapter } from '@/adapters/files/FileAdapter';
import { createMedia, fetchMedia, restartMedia, uploadChunk } from '@/services/media';
import {
  applyServerMedia,
  findUploads,
  updateUpload,
  type Upload,
  type UploadErrorCode,
} from '@/store/useUploadStore';
import type { Media } from '@/types/api';

import { ApiError, hasErrorStatus, isClientError } from '../apiError';
import { handleDeletedMedia } from './synchronization';

export const MAX_CHUNK_BYTES = 512 * 1024;
const MIN_CHUNK_BYTES = 64 * 1024;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Sends the bytes that the server lacks, one chunk at a time, until done, refused or aborted. */
export async function transferUpload(
  mediaId: string,
  files: FileAdapter,
  signal: AbortSignal,
): Promise<void> {
  let chunkBytes = MAX_CHUNK_BYTES;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let media: Media | null = null;

  while (!signal.aborted) {
    const [upload] = findUploads(({ id, status }) => id === mediaId && status === 'uploading');
    if (!upload) return;
    try {
      if (media) {
        const chunk = await files.readChunk(upload.fileName, media.receivedBytes, chunkBytes);
        media = await uploadChunk(media, chunk, signal);
        chunkBytes = Math.min(chunkBytes + MIN_CHUNK_BYTES, MAX_CHUNK_BYTES);
        retryDelayMs = FIRST_RETRY_DELAY_MS;
      } else {
        media = await openUpload(upload);
      }
      applyServerMedia(media);
    } catch (error) {
      if (signal.aborted) return;
      const errorCode = getPermanentErrorCode(error);
      if (errorCode) return updateUpload(mediaId, { status: 'failed', errorCode });
      if (hasErrorStatus(error, 404)) handleDeletedMedia(upload);

      // The chunk may have arrived although its response did not, so the offset is read again.
      media = null;
      // A chunk that times out on a weak connection gets through once it is small enough.
      chunkBytes = Math.max(Math.floor(chunkBytes / 2), MIN_CHUNK_BYTES);
      await new Promise((resolve) => setTimeout(resolve, retryDelayMs));
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }
}

async function openUpload(upload: Upload): Promise<Media> {
  // Creating attached media again would revive the upload of a deleted listing.
  const media = await (upload.isAttached ? fetchMedia(upload.id) : createMedia(upload));
  return media.state === 'failed' ? restartMedia(media.id) : media;
}

function getPermanentErrorCode(error: unknown): UploadErrorCode | null {
  if (!(error instanceof ApiError)) return 'file_missing';
  const isRecoverable = !isClientError(error) || hasErrorStatus(error, 401, 404, 408, 409);
  return isRecoverable ? null : 'upload_refused';
}
