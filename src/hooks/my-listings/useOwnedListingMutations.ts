import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ApiError, hasErrorStatus } from '@/lib/apiError';
import { applyListingChange } from '@/lib/listing/ownedListingCache';
import { deleteLocalListingData } from '@/lib/listing-form/localListingData';
import { updateListing } from '@/services/listings';
import { deleteListing } from '@/services/ownedListings';
import { showToast } from '@/store/useToastStore';
import type { Listing } from '@/types/api';

/** A rule that was added while the listing was paused, such as a mandatory licence number. */
function isRuleViolation(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'validation_error';
}

function applyDeletion(listing: Listing): void {
  applyListingChange({ ...listing, status: 'removed' });
  deleteLocalListingData(listing.id);
}

export function useToggleListingPause(): UseMutationResult<Listing, Error, Listing> {
  const { t } = useTranslation();

  return useMutation({
    mutationFn: ({ id, status }) =>
      updateListing(id, { status: status === 'paused' ? 'active' : 'paused' }),
    onSuccess: (listing) => {
      applyListingChange(listing);
      const message = t(listing.status === 'paused' ? 'myListings.paused' : 'myListings.resumed');
      showToast({ message, tone: 'success' });
    },
    onError: (error, listing) => {
      if (hasErrorStatus(error, 404)) applyDeletion(listing);
      if (!isRuleViolation(error)) return;
      const action = {
        label: t('common.edit'),
        onPress: () => router.navigate(`/listings/${listing.id}/edit`),
      };
      showToast({ message: t('myListings.resumeNeedsEdit'), tone: 'error', action });
    },
    meta: { isErrorHandled: isRuleViolation },
  });
}

export function useDeleteListing(): UseMutationResult<void, Error, Listing> {
  const { t } = useTranslation();

  return useMutation({
    // A 404 means that an earlier attempt or another device has already deleted the listing.
    mutationFn: ({ id }) =>
      deleteListing(id).catch((error: unknown) => {
        if (!hasErrorStatus(error, 404)) throw error;
      }),
    onSuccess: (_result, listing) => {
      applyDeletion(listing);
      showToast({ message: t('myListings.deleted'), tone: 'success' });
    },
  });
}
