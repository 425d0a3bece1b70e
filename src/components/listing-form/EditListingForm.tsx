import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useFormatters } from '@/hooks/useFormatters';
import { hasErrorStatus } from '@/lib/apiError';
import { createListingQueryOptions } from '@/lib/listing/listingQuery';
import type { FormStep } from '@/lib/listing-form/steps';
import { buildEditBaseline } from '@/lib/listing-form/values';
import { findDraft } from '@/store/useDraftStore';

import { ListingForm } from './ListingForm';

const SKELETON = (
  <Skeleton repeatCount={2} className="gap-3 p-4">
    <Card>
      <SkeletonBlock className="h-5 w-1/3 rounded-md" />
      <SkeletonBlock className="h-16 rounded-tile" />
      <SkeletonBlock className="h-16 rounded-tile" />
    </Card>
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
  // An edit that starts from an outdated copy ends in a conflict, so only offline is one used.
  const query = useQuery({ ...createListingQueryOptions(listingId), refetchOnMount: 'always' });
  const [wasPaused, setWasPaused] = useState(false);
  if (query.isPaused && !wasPaused) setWasPaused(true);
  const listing = query.isFetchedAfterMount || wasPaused ? query.data : undefined;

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
