import { randomUUID } from 'expo-crypto';

import type { FileAdapter, PickedMedia } from '@/adapters/files/FileAdapter';
import { LISTING_LIMITS } from '@/constants/listingLimits';
import { addUpload, type Upload } from '@/store/useUploadStore';

import { downscalePhoto } from './downscalePhoto';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_MEGABYTES = {
  photo: LISTING_LIMITS.maxPhotoMegabytes,
  video: LISTING_LIMITS.maxVideoMegabytes,
};

export type PickRefusal = 'photoTooLarge' | 'videoTooLarge' | 'videoTooLong' | 'fileUnreadable';

/** Checks a picked file against the limits, keeps a copy of it and queues its upload. */
export async function enqueueUpload(
  files: FileAdapter,
  picked: PickedMedia,
  target: Pick<Upload, 'userId' | 'listingId' | 'kind'>,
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
    status: 'uploading',
    receivedBytes: 0,
    errorCode: null,
    thumbUrl: null,
    isAttached: false,
  });
  return { mediaId };
}
