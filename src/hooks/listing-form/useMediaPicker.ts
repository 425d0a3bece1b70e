import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import { LISTING_LIMITS } from '@/constants/listingLimits';
import { enqueueUpload, type PickRefusal, type UploadTarget } from '@/lib/uploads/enqueueUpload';

const UNREADABLE_FILE = { refusal: 'fileUnreadable' } as const;

export interface MediaPicker {
  pickMedia: (maxCount: number) => void;
  isPicking: boolean;
  /** Why a file of the last selection was not added. */
  refusalMessage: string | undefined;
}

function buildPickerKey(listingId: string): string[] {
  return ['mediaPicker', listingId];
}

/** The system's picker closes before it has downloaded and copied the chosen files. */
export function useIsAddingMedia(listingId: string): boolean {
  return useIsMutating({ mutationKey: buildPickerKey(listingId) }) > 0;
}

/** Picks files and starts their uploads. A refused file does not keep the others out. */
export function useMediaPicker(
  target: UploadTarget,
  onAdd: (mediaId: string) => void,
): MediaPicker {
  const { t } = useTranslation();
  const { files } = useAdapters();

  async function addPickedMedia(maxCount: number): Promise<PickRefusal | undefined> {
    const pickedMedia = await files.pickMedia(target.kind, maxCount);
    // Older Android pickers ignore the selection limit.
    let refusal: PickRefusal | undefined =
      pickedMedia.length > maxCount ? 'tooManyPhotos' : undefined;
    for (const picked of pickedMedia.slice(0, maxCount)) {
      const result = await enqueueUpload(files, picked, target).catch(() => UNREADABLE_FILE);
      if ('mediaId' in result) onAdd(result.mediaId);
      else refusal = result.refusal;
    }
    return refusal;
  }

  const { mutate, isPending, isError, data } = useMutation({
    mutationKey: buildPickerKey(target.listingId),
    mutationFn: addPickedMedia,
    meta: { isErrorHandled: () => true },
  });
  const refusal = isError ? UNREADABLE_FILE.refusal : data;

  return {
    pickMedia: mutate,
    isPicking: isPending,
    refusalMessage: refusal && t(`listingForm.errors.${refusal}`, LISTING_LIMITS),
  };
}
