import { createListing, updateListing } from '@/services/listings';
import type { Listing } from '@/types/api';

import { registerUploads } from '../uploads/synchronization';
import type { ListingFields } from './schema';
import { type EditBaseline, getChangedFields } from './values';

interface SaveRequest {
  listingId: string;
  fields: ListingFields;
  editBaseline: EditBaseline | null;
  /** Applies an edit even if the listing has changed since its baseline. */
  ignoresConflict?: boolean;
}

/** Safe to repeat: the listing's id is chosen here, so a second request creates nothing new. */
export async function saveListing({
  listingId,
  fields,
  editBaseline,
  ignoresConflict,
}: SaveRequest): Promise<Listing> {
  await registerUploads(fields.mediaIds);
  if (!editBaseline) return createListing({ id: listingId, ...fields });

  return updateListing(listingId, {
    ...getChangedFields(editBaseline, fields),
    expectedUpdatedAt: ignoresConflict ? undefined : editBaseline.updatedAt,
  });
}
