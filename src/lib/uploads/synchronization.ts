import { createMedia, fetchMedia } from '@/services/media';
import {
  applyServerMedia,
  findUploads,
  removeUploads,
  requeueUpload,
  type Upload,
} from '@/store/useUploadStore';
import type { Listing } from '@/types/api';

import { hasErrorStatus } from '../apiError';

/** Reads the upload's state from the server. After a failed request the stored state stands. */
export async function refreshUpload(upload: Upload): Promise<void> {
  try {
    applyServerMedia(await fetchMedia(upload.id));
  } catch (error) {
    if (hasErrorStatus(error, 404)) handleDeletedMedia(upload);
  }
}

/** Attached media is deleted with its listing. Unattached media expires, and is uploaded again. */
export function handleDeletedMedia({ id, isAttached }: Upload): void {
  if (isAttached) removeUploads((upload) => upload.id === id);
  else requeueUpload(id);
}

/** Ensures that the server knows each id, including uploads that are queued or have expired. */
export async function registerUploads(mediaIds: string[]): Promise<void> {
  const uploads = findUploads(({ id, isAttached }) => mediaIds.includes(id) && !isAttached);
  await Promise.all(uploads.map(async (upload) => applyServerMedia(await createMedia(upload))));
}

/** Marks the uploads that a saved listing includes as attached, and drops those that it lost. */
export function applySavedListing(listing: Listing): void {
  const mediaIds = listing.media.map((media) => media.id);
  listing.media.forEach(applyServerMedia);
  removeUploads(
    ({ id, listingId, isAttached }) =>
      listingId === listing.id && isAttached && !mediaIds.includes(id),
  );
}
