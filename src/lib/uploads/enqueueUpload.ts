import { randomUUID } from 'expo-crypto';

import type { FileAdapter, PickedMedia } from '@/adapters/files/FileAdapter';
import { BYTES_PER_MEGABYTE, LISTING_LIMITS } from '@/constants/listingLimits';
import { addUpload, type Upload } from '@/store/useUploadStore';

import { downscalePhoto } from './downscalePhoto';

const MAX_MEGABYTES = {
  photo: LISTING_LIMITS.maxPhotoMegabytes,
  video: LISTING_LIMITS.maxVideoMegabytes,
};

export type UploadTarget = Pick<Upload, 'userId' | 'listingId' | 'kind'>;
export type PickRefusal =
  'tooManyPhotos' | 'photoTooLarge' | 'videoTooLarge' | 'videoTooLong' | 'fileUnreadable';

/** Checks a picked file against the limits, keeps a copy of it and queues its upload. */
export async function enqueueUpload(
  files: FileAdapter,
  picked: PickedMedia,
  target: UploadTarget,
): Promise<{ mediaId: string } | { refusal: PickRefusal }> {
  const { kind } = target;
  const durationS = picked.durationSeconds && Math.round(picked.durationSeconds);
  if (durationS && durationS > LISTING_LIMITS.maxVideoSeconds) return { refusal: 'videoTooLong' };

  const uri = kind === 'photo' ? await downscalePhoto(picked) : picked.uri;
  const sizeBytes = await files.getSizeBytes(uri);
  if (sizeBytes === 0) return { refusal: 'fileUnreadable' };
  if (sizeBytes > MAX_MEGABYTES[kind] * BYTES_PER_MEGABYTE) return { refusal: `${kind}TooLarge` };

  const mediaId = randomUUID();
  addUpload({
    ...target,
    id: mediaId,
    fileName: await files.persistFile(uri),
    sizeBytes,
    durationS,
    width: picked.width,
    height: picked.height,
    status: 'uploading',
    receivedBytes: 0,
    errorCode: null,
    thumbUrl: null,
    isAttached: false,
  });
  return { mediaId };
}
