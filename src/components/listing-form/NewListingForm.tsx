import { EMPTY_FORM_VALUES } from '@/lib/listing-form/values';
import { findDraft } from '@/store/useDraftStore';

import { ListingForm } from './ListingForm';

export function NewListingForm({ userId, listingId }: { userId: string; listingId: string }) {
  const storedDraft = findDraft({ userId, listingId });

  return (
    <ListingForm
      initialDraft={
        storedDraft ?? {
          userId,
          listingId,
          values: EMPTY_FORM_VALUES,
          step: 'basics',
          editBaseline: null,
        }
      }
    />
  );
}
