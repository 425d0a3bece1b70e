import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Media } from '@/types/api';

import { createPersistOptions } from './persistence';

export type UploadStatus = 'uploading' | 'processing' | 'ready' | 'failed';
export type UploadErrorCode = NonNullable<Media['errorCode']> | 'file_missing' | 'upload_refused';

/** A picked file, kept on the device until its media is attached and ready. `id` is the media's. */
export interface Upload extends Pick<
  Media,
  'id' | 'kind' | 'sizeBytes' | 'receivedBytes' | 'thumbUrl' | 'durationS' | 'width' | 'height'
> {
  userId: string;
  listingId: string;
  fileName: string;
  status: UploadStatus;
  errorCode: UploadErrorCode | null;
  /** Whether a published listing includes the media. */
  isAttached: boolean;
}

interface UploadState {
  uploads: Upload[];
}

export const useUploadStore = create<UploadState>()(
  persist((): UploadState => ({ uploads: [] }), createPersistOptions('uploads', 1)),
);

export function findUploads(isMatch: (upload: Upload) => boolean): Upload[] {
  return useUploadStore.getState().uploads.filter(isMatch);
}

export function addUpload(upload: Upload): void {
  useUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
}

export function updateUpload(mediaId: string, changes: Partial<Upload>): void {
  useUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.id === mediaId ? { ...upload, ...changes } : upload)),
  }));
}

export function requeueUpload(mediaId: string): void {
  updateUpload(mediaId, { status: 'uploading', receivedBytes: 0, errorCode: null, thumbUrl: null });
}

/** The upload queue then deletes the local copies. */
export function removeUploads(isMatch: (upload: Upload) => boolean): void {
  useUploadStore.setState({ uploads: findUploads((upload) => !isMatch(upload)) });
}

export function getUploadStatus({ state, receivedBytes, sizeBytes }: Media): UploadStatus {
  return state === 'uploading' && receivedBytes === sizeBytes ? 'processing' : state;
}

export function applyServerMedia(media: Media): void {
  const { receivedBytes, errorCode, thumbUrl } = media;
  updateUpload(media.id, {
    status: getUploadStatus(media),
    receivedBytes,
    errorCode,
    thumbUrl,
    // A response that predates Publish can arrive after it, so the flag is never cleared.
    ...(media.listingId && { isAttached: true }),
  });
}

/** Photos go first, so that a long video does not hold up the cover. */
export function selectNextUpload(uploads: Upload[]): Upload | undefined {
  const pendingUploads = uploads.filter((upload) => upload.status === 'uploading');
  return pendingUploads.find((upload) => upload.kind === 'photo') ?? pendingUploads[0];
}
