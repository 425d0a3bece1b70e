import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { requireOnline } from '@/lib/guards';
import { applySavedListing } from '@/lib/uploads/synchronization';
import { updateListing } from '@/services/listings';
import type { Listing } from '@/types/api';

/** Removes one media from a published listing. Its only photo has to be replaced in the form. */
export function useRemoveListingMedia(listing: Listing): (mediaId: string) => void {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (mediaIds: string[]) =>
      updateListing(listing.id, { mediaIds, expectedUpdatedAt: listing.updatedAt }),
    onSuccess: applySavedListing,
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['listings'] }),
  });

  return (mediaId) => {
    const keptMedia = listing.media.filter((media) => media.id !== mediaId);
    if (keptMedia.some((media) => media.kind === 'photo')) {
      requireOnline(() => mutate(keptMedia.map((media) => media.id)));
    } else {
      router.navigate(`/listings/${listing.id}/edit?step=media`);
    }
  };
}
