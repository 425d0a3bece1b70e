import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useListing } from '@/hooks/listing/useListing';
import { useFormatters } from '@/hooks/useFormatters';
import { hasErrorStatus } from '@/lib/apiError';
import type { FormStep } from '@/lib/listing-form/steps';
import { buildEditBaseline } from '@/lib/listing-form/values';
import { findDraft } from '@/store/useDraftStore';

import { ListingForm } from './ListingForm';

const SKELETON = (
  <Skeleton repeatCount={2} className="gap-3 p-4">
    <SkeletonBlock className="h-56 rounded-2xl" />
  </Skeleton>
);

interface EditListingFormProps {
  userId: string;
  listingId: string;
  /** Overrides the step at which a stored draft was left. */
  initialStep?: FormStep;
}

export function EditListingForm({ userId, listingId, initialStep }: EditListingFormProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const storedDraft = findDraft({ userId, listingId });
  const query = useListing(listingId);
  // An edit that starts from an outdated copy ends in a conflict, so only offline is one used.
  const listing = query.isFetchedAfterMount || query.isPaused ? query.data : undefined;

  const editBaseline = listing?.ownerId === userId && buildEditBaseline(listing, formatNumber);
  const draft =
    storedDraft ??
    (editBaseline && {
      userId,
      listingId,
      values: editBaseline.values,
      step: 'basics' as const,
      editBaseline,
    });

  if (draft && !hasErrorStatus(query.error, 404)) {
    const serverMedia = listing?.media ?? draft.editBaseline?.media;
    const step = initialStep ?? draft.step;
    return <ListingForm initialDraft={{ ...draft, step }} serverMedia={serverMedia} />;
  }
  return (
    <Screen variant="navy" title={t('listingForm.editTitle')}>
      <QueryView query={{ ...query, data: listing }} skeleton={SKELETON}>
        {() => <NotFoundState />}
      </QueryView>
    </Screen>
  );
}
