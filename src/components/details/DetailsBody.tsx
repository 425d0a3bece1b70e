import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InspectionOfferCard } from '@/components/inspection/InspectionOfferCard';
import { useIsListingOwner } from '@/hooks/listing/useIsListingOwner';
import type { Listing } from '@/types/api';

import { AdvertiserRow } from './AdvertiserRow';
import { DetailsSection } from './DetailsSection';
import { ListingDescription } from './ListingDescription';
import { ListingFieldTable } from './ListingFieldTable';
import { ListingLocation } from './ListingLocation';
import { ListingOverview } from './ListingOverview';

interface DetailsBodyProps {
  listing: Listing;
  isMapEnabled: boolean;
}

export const DetailsBody = memo(function DetailsBody({ listing, isMapEnabled }: DetailsBodyProps) {
  const { t } = useTranslation();
  const isOwner = useIsListingOwner(listing);

  return (
    <View className="gap-2 pb-2">
      <DetailsSection>
        <ListingOverview listing={listing} />
      </DetailsSection>
      {listing.description ? (
        <DetailsSection title={t('listing.fields.description')}>
          <ListingDescription description={listing.description} />
        </DetailsSection>
      ) : null}
      {listing.purpose === 'sale' && !isOwner && (
        <DetailsSection>
          <InspectionOfferCard listing={listing} />
        </DetailsSection>
      )}
      <DetailsSection title={t('details.sections.fields')}>
        <ListingFieldTable listing={listing} />
      </DetailsSection>
      <DetailsSection title={t('details.sections.location')}>
        <ListingLocation listing={listing} isMapEnabled={isMapEnabled} />
      </DetailsSection>
      <DetailsSection title={t('details.sections.advertiser')}>
        <AdvertiserRow advertiser={listing.owner} />
      </DetailsSection>
    </View>
  );
});
