import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Info from 'lucide-react-native/icons/info';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Share2 from 'lucide-react-native/icons/share-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FavouriteButton } from '@/components/listing/FavouriteButton';
import { SoundButton } from '@/components/playback/SoundButton';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useCallAdvertiser } from '@/hooks/useCallAdvertiser';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsListingOwner } from '@/hooks/useIsListingOwner';
import { useMessageAdvertiser } from '@/hooks/useMessageAdvertiser';
import { useShareListing } from '@/hooks/useShareListing';
import { getListingVideo } from '@/lib/listingMedia';
import type { Listing } from '@/types/api';

const CAPTION_SHADOW = {
  textShadowColor: 'rgba(0, 0, 0, 0.9)',
  textShadowOffset: { width: 0, height: 1 },
  textShadowRadius: 4,
};

interface FeedActionsProps {
  listing: Listing;
  hasCaptions: boolean;
}

export const FeedActions = memo(function FeedActions({ listing, hasCaptions }: FeedActionsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const messageAdvertiser = useMessageAdvertiser();
  const callAdvertiser = useCallAdvertiser();
  const shareListing = useShareListing();
  const isOwner = useIsListingOwner(listing);

  const renderAction = (
    name: 'message' | 'call' | 'stats' | 'share' | 'details',
    icon: LucideIcon,
    onPress: () => void,
  ) => (
    <View className="items-center">
      <IconButton
        variant="overlay"
        icon={icon}
        label={t(`listing.actions.${name}`)}
        onPress={onPress}
      />
      {hasCaptions && (
        <Text aria-hidden variant="micro" color="on-navy" style={CAPTION_SHADOW}>
          {t(`listing.actions.${name}`)}
        </Text>
      )}
    </View>
  );

  return (
    <View pointerEvents="box-none" className="min-w-16 items-center gap-2.5">
      {getListingVideo(listing) && <SoundButton className="mb-1" />}
      {isOwner ? (
        renderAction('stats', ChartColumn, () => router.push(`/listings/${listing.id}/stats`))
      ) : (
        <>
          <View className="items-center">
            <FavouriteButton listing={listing} variant="overlay" />
            <Text
              aria-label={t('feed.likeCount', { count: listing.likeCount })}
              variant="caption"
              weight="semibold"
              color="on-navy"
              style={CAPTION_SHADOW}
            >
              {formatNumber(listing.likeCount)}
            </Text>
          </View>
          {renderAction('message', MessageCircle, () => messageAdvertiser(listing))}
          {listing.showPhone && renderAction('call', Phone, () => callAdvertiser(listing.id))}
        </>
      )}
      {renderAction('share', Share2, () => shareListing(listing))}
      {renderAction('details', Info, () => router.push(`/listings/${listing.id}`))}
    </View>
  );
});
