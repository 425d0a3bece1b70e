import { useEffect, useEffectEvent } from 'react';
import { useFormContext } from 'react-hook-form';

import { getMediaIds, type ListingFormValues } from '@/lib/listing-form/schema';
import type { UploadTarget } from '@/lib/uploads/enqueueUpload';
import type { MediaItem } from '@/lib/uploads/mediaItem';
import { removeUploads } from '@/store/useUploadStore';
import type { Media } from '@/types/api';

import { useListingField } from './useListingField';
import { useMediaItems } from './useMediaItems';
import { type MediaPicker, useMediaPicker } from './useMediaPicker';

export interface FormMedia {
  /** The photos in order, then the video. */
  items: MediaItem[];
  photos: MediaItem[];
  video: MediaItem | undefined;
  photoError: string | undefined;
  videoError: string | undefined;
  photoPicker: MediaPicker;
  videoPicker: MediaPicker;
  movePhoto: (mediaId: string, index: number) => void;
  removeMedia: (mediaId: string) => void;
}

/** The photos and the video of the enclosing listing form. */
export function useFormMedia(
  target: Omit<UploadTarget, 'kind'>,
  serverMedia: readonly Media[],
): FormMedia {
  const { getValues, setValue } = useFormContext<ListingFormValues>();
  const { value: photoIds, error: photoError } = useListingField('photoIds');
  const { value: videoId, error: videoError } = useListingField('videoId');
  const mediaIds = getMediaIds({ photoIds, videoId });
  const items = useMediaItems(mediaIds, serverMedia);
  const getOtherPhotoIds = (mediaId: string): string[] =>
    getValues('photoIds').filter((id) => id !== mediaId);

  const photoPicker = useMediaPicker({ ...target, kind: 'photo' }, (mediaId) =>
    setValue('photoIds', [...getValues('photoIds'), mediaId]),
  );
  const videoPicker = useMediaPicker({ ...target, kind: 'video' }, (mediaId) =>
    setValue('videoId', mediaId),
  );

  function movePhoto(mediaId: string, index: number): void {
    const otherIds = getOtherPhotoIds(mediaId);
    setValue('photoIds', [...otherIds.slice(0, index), mediaId, ...otherIds.slice(index)]);
  }

  function removeMedia(mediaId: string): void {
    if (mediaId === videoId) setValue('videoId', null);
    else setValue('photoIds', getOtherPhotoIds(mediaId));
    // The published listing needs an attached upload until this edit is saved.
    removeUploads(({ id, isAttached }) => id === mediaId && !isAttached);
  }

  // A draft can name media that another device has since removed from the listing.
  const deletedMediaId = mediaIds.find((mediaId) => items.every(({ id }) => id !== mediaId));
  const removeDeletedMedia = useEffectEvent(removeMedia);
  useEffect(() => {
    if (deletedMediaId) removeDeletedMedia(deletedMediaId);
  }, [deletedMediaId]);

  const photos = items.filter(({ kind }) => kind === 'photo');
  const video = items.find(({ kind }) => kind === 'video');
  return {
    items,
    photos,
    video,
    photoError,
    videoError,
    photoPicker,
    videoPicker,
    movePhoto,
    removeMedia,
  };
}
