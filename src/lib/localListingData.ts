import { removeDrafts } from '@/store/useDraftStore';
import { removeUploads } from '@/store/useUploadStore';

/** Uploads that belong to the published version of the listing continue. */
export function discardDraft(listingId: string): void {
  removeDrafts((draft) => draft.listingId === listingId);
  removeUploads((upload) => upload.listingId === listingId && !upload.isAttached);
}

export function deleteLocalListingData(listingId: string): void {
  removeDrafts((draft) => draft.listingId === listingId);
  removeUploads((upload) => upload.listingId === listingId);
}

export function deleteLocalUserData(userId: string): void {
  removeDrafts((draft) => draft.userId === userId);
  removeUploads((upload) => upload.userId === userId);
}
