import { Redirect } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/ui/NotFoundState';
import { QueryView } from '@/components/ui/QueryView';
import { useOpenInspection } from '@/hooks/inspection/useInspections';
import { useListing } from '@/hooks/listing/useListing';
import { useSignedInUser } from '@/hooks/useSignedInUser';

import { InspectionRequestForm } from './InspectionRequestForm';
import { InspectionSkeleton } from './InspectionSkeleton';

/** Shows the form for a listing that qualifies. An open request, also a new one, replaces it. */
export function InspectionRequestGate({ listingId }: { listingId: string }) {
  const { t } = useTranslation();
  const user = useSignedInUser();
  const listingQuery = useListing(listingId);
  const { data: openInspection, isLoading } = useOpenInspection(listingId);

  if (openInspection) return <Redirect href={`/inspections/${openInspection.id}`} />;
  if (isLoading) return <InspectionSkeleton />;

  return (
    <QueryView
      query={listingQuery}
      skeleton={<InspectionSkeleton />}
      notFoundState={<UnavailableState hint={t('errors.listing_unavailable')} />}
    >
      {(listing) => {
        if (listing.ownerId === user?.id)
          return <UnavailableState hint={t('errors.inspection_own_listing')} />;
        if (listing.purpose !== 'sale')
          return <UnavailableState hint={t('errors.inspection_not_for_sale')} />;
        return <InspectionRequestForm listing={listing} />;
      }}
    </QueryView>
  );
}

function UnavailableState({ hint }: { hint: string }) {
  const { t } = useTranslation();
  return (
    <NotFoundState icon={CalendarX} title={t('inspection.request.unavailableTitle')} hint={hint} />
  );
}
