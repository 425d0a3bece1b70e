import { useDrafts } from '@/hooks/useDrafts';
import { EMPTY_FORM_VALUES } from '@/lib/listing-form/values';

import { ListingForm } from './ListingForm';

export function NewListingForm({ userId, listingId }: { userId: string; listingId: string }) {
  const storedDraft = useDrafts().find((draft) => draft.listingId === listingId);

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
