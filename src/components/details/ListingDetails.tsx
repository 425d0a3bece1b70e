import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FavouriteButton } from '@/components/listing/FavouriteButton';
import { ModerationMenu } from '@/components/moderation/ModerationMenu';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useGalleryHeight } from '@/hooks/listing/useGalleryHeight';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import { useShareListing } from '@/hooks/listing/useShareListing';
import type { Listing } from '@/types/api';

import { DetailsActionBar } from './DetailsActionBar';
import { DetailsBody } from './DetailsBody';
import { DETAILS_HEADER_HEIGHT, DetailsHeader } from './DetailsHeader';
import { InlineGallery } from './InlineGallery';

export function ListingDetails({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const galleryHeight = useGalleryHeight();
  const { formatShortTitle } = useListingFormatters();
  const shareListing = useShareListing();
  const [isGalleryVisible, setIsGalleryVisible] = useState(true);
  const [hasScrolled, setHasScrolled] = useState(false);
  const galleryEndOffset = galleryHeight - insets.top - DETAILS_HEADER_HEIGHT;
  const buttonVariant = isGalleryVisible ? 'overlay' : 'plain';

  return (
    <>
      <DetailsHeader isOverMedia={isGalleryVisible} title={formatShortTitle(listing)}>
        {listing.status === 'active' && (
          <IconButton
            icon={Share2}
            label={t('listing.actions.share')}
            variant={buttonVariant}
            onPress={() => shareListing(listing)}
          />
        )}
        <FavouriteButton listing={listing} variant={buttonVariant} />
        <ModerationMenu user={listing.owner} listingId={listing.id} variant={buttonVariant} />
      </DetailsHeader>
      <ScrollView
        testID="details-scroll"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          setHasScrolled(true);
          setIsGalleryVisible(nativeEvent.contentOffset.y < galleryEndOffset);
        }}
      >
        <InlineGallery listing={listing} height={galleryHeight} isPaused={!isGalleryVisible} />
        {/* Creating a map would compete with the screen transition and the video's start. */}
        <DetailsBody listing={listing} isMapEnabled={hasScrolled} />
      </ScrollView>
      <OfflineBanner />
      <DetailsActionBar listing={listing} />
    </>
  );
}
