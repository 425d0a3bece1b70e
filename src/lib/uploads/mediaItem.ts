import { getUploadStatus, type Upload, type UploadStatus } from '@/store/useUploadStore';
import type { Media } from '@/types/api';

/** A photo or video as its owner sees it, wherever its bytes are. */
export interface MediaItem extends Pick<
  Upload,
  | 'id'
  | 'kind'
  | 'sizeBytes'
  | 'receivedBytes'
  | 'durationS'
  | 'width'
  | 'height'
  | 'errorCode'
  | 'thumbUrl'
> {
  /** `waiting` is an upload that this device is not sending at the moment. */
  status: UploadStatus | 'waiting';
  url: string | null;
  blurhash: string;
  hasLocalCopy: boolean;
}

export function buildUploadItem(
  upload: Upload,
  fileUri: string | null,
  isTransferring: boolean,
): MediaItem {
  // The picker reports no size for a photo that this device cannot decode.
  const thumbUrl = upload.kind === 'photo' && upload.width ? fileUri : upload.thumbUrl;
  return {
    ...upload,
    status: upload.status === 'uploading' && !isTransferring ? 'waiting' : upload.status,
    url: upload.kind === 'video' ? fileUri : thumbUrl,
    thumbUrl,
    blurhash: '',
    hasLocalCopy: true,
  };
}

export function buildServerItem(media: Media): MediaItem {
  const status = getUploadStatus(media);
  return { ...media, status: status === 'uploading' ? 'waiting' : status, hasLocalCopy: false };
}

/** The percentage of the items' bytes that the server has received. */
export function getUploadPercent(...items: MediaItem[]): number {
  const receivedBytes = items.reduce((sum, item) => sum + item.receivedBytes, 0);
  const sizeBytes = items.reduce((sum, item) => sum + item.sizeBytes, 0);
  return sizeBytes > 0 ? Math.floor((100 * receivedBytes) / sizeBytes) : 0;
}
