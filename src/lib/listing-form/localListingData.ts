import { type DraftKey, isSameDraft, removeDrafts, useDraftStore } from '@/store/useDraftStore';
import { removeUploads } from '@/store/useUploadStore';

import { getMediaIds } from './schema';

/** Uploads that belong to the published version of the listing continue. */
export function discardDraft(key: DraftKey): void {
  removeDrafts((draft) => isSameDraft(draft, key));
  removeUploads((upload) => isSameDraft(upload, key) && !upload.isAttached);
}

export function deleteLocalListingData(listingId: string): void {
  removeDrafts((draft) => draft.listingId === listingId);
  removeUploads((upload) => upload.listingId === listingId);
}

export function deleteLocalUserData(userId: string): void {
  removeDrafts((draft) => draft.userId === userId);
  removeUploads((upload) => upload.userId === userId);
}

/** Removes files that were still being added when their form closed. No form may be open. */
export function removeOrphanedUploads(): void {
  const draftMediaIds = useDraftStore
    .getState()
    .drafts.flatMap(({ values }) => getMediaIds(values));
  removeUploads(({ id, isAttached }) => !isAttached && !draftMediaIds.includes(id));
}
