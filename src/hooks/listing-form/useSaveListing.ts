import { useMutation, useQueryClient } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { hasErrorStatus } from '@/lib/apiError';
import { showErrorToast } from '@/lib/errorMessages';
import { applyListingChange, prependOwnedListing } from '@/lib/listing/ownedListingCache';
import { discardDraft } from '@/lib/listing-form/localListingData';
import { saveListing } from '@/lib/listing-form/saveListing';
import type { ListingFields } from '@/lib/listing-form/schema';
import { type FormFieldError, getServerFieldErrors } from '@/lib/listing-form/serverErrors';
import { applySavedListing } from '@/lib/uploads/synchronization';
import type { DraftContent } from '@/store/useDraftStore';
import { showToast } from '@/store/useToastStore';
import { findUploads } from '@/store/useUploadStore';
import type { Listing } from '@/types/api';

import type { ListingFormController } from './useListingForm';

export interface ListingSaver {
  isSaving: boolean;
  savedListing: Listing | undefined;
  /** The listing changed after this edit started, and the user has yet to decide what to do. */
  hasConflict: boolean;
  submitForm: (options?: { ignoresConflict: boolean }) => void;
  dismissConflict: () => void;
}

function isEditConflict(error: unknown): boolean {
  return hasErrorStatus(error, 409) && error.code === 'listing_modified';
}

/** Publishes a new listing or saves an edit. A refused field takes the user to its step. */
export function useSaveListing(
  draft: DraftContent,
  { form, showFirstInvalidStep }: ListingFormController,
): ListingSaver {
  const { listingId, editBaseline } = draft;
  const { t } = useTranslation();
  const { pushGateway } = useAdapters();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const mutation = useMutation({
    mutationFn: saveListing,
    onSuccess: handleSaved,
    onError: handleFailure,
    // The default Retry would resend the fields of the failed request, and lose later changes.
    meta: { isErrorHandled: () => true },
  });

  function handleFailure(error: Error): void {
    // The listing has changed after a conflict, and may have after a lost response.
    void queryClient.invalidateQueries({ queryKey: ['listings'] });

    const fieldErrors = getServerFieldErrors(error);
    if (!navigation.isFocused()) {
      showToast({ message: t('listingForm.review.keptAsDraft'), tone: 'error' });
    } else if (fieldErrors.length > 0) {
      showFieldErrors(fieldErrors);
    } else if (!isEditConflict(error)) {
      showErrorToast(error, () => navigation.isFocused() && submitForm());
    }
  }

  function handleSaved(listing: Listing): void {
    if (!editBaseline) prependOwnedListing(listing);
    applyListingChange(listing);
    applySavedListing(listing);
    discardDraft(draft);

    const publishedKey = listing.status === 'active' ? 'published' : 'publishedProcessing';
    const message = t(`listingForm.review.${editBaseline ? 'saved' : publishedKey}`);
    showToast({ message, tone: 'success' });
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    void pushGateway.requestPermission();
  }

  function showFieldErrors(errors: FormFieldError[]): void {
    errors.forEach(({ name, message }) => form.setError(name, { message }));
    showFirstInvalidStep();
  }

  function saveFields(fields: ListingFields, ignoresConflict?: boolean): void {
    Keyboard.dismiss();
    const [failedUpload] = findUploads(
      ({ id, status }) => status === 'failed' && fields.mediaIds.includes(id),
    );
    if (failedUpload) {
      const name = failedUpload.kind === 'video' ? 'videoId' : 'photoIds';
      showFieldErrors([{ name, message: 'uploadFailed' }]);
    } else {
      mutation.mutate({ listingId, fields, editBaseline, ignoresConflict });
    }
  }

  function submitForm(options?: { ignoresConflict: boolean }): void {
    const handleValidFields = (fields: ListingFields) =>
      saveFields(fields, options?.ignoresConflict);
    void form.handleSubmit(handleValidFields, showFirstInvalidStep)();
  }

  return {
    isSaving: mutation.isPending,
    savedListing: mutation.data,
    hasConflict: isEditConflict(mutation.error),
    submitForm,
    dismissConflict: mutation.reset,
  };
}
