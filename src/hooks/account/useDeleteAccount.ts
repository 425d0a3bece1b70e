import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { i18n } from '@/i18n';
import { deleteLocalUserData } from '@/lib/listing-form/localListingData';
import { endSession } from '@/lib/session';
import { deleteCurrentUser } from '@/services/users';
import { useAuthStore } from '@/store/useAuthStore';
import { showToast } from '@/store/useToastStore';

/** Takes the user's id as its variable, since the closing socket can end the session first. */
export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: deleteCurrentUser,
    onSuccess: (_result, userId) => {
      deleteLocalUserData(userId);
      endSession();
      showToast({ message: i18n.t('account.deletion.done'), tone: 'success' });
    },
    onError: (_error, userId) => {
      // When the response is lost, the revoked token is the only sign of the deletion.
      if (!useAuthStore.getState().token) deleteLocalUserData(userId);
    },
  });
}
