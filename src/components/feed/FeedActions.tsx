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
import { useCallAdvertiser } from '@/hooks/listing/useCallAdvertiser';
import { useIsListingOwner } from '@/hooks/listing/useIsListingOwner';
import { useShareListing } from '@/hooks/listing/useShareListing';
import { useFormatters } from '@/hooks/useFormatters';
import { messageAdvertiser } from '@/lib/chat/messageAdvertiser';
import { getListingVideo } from '@/lib/listing/listingMedia';
import type { Listing } from '@/types/api';

export const FeedActions = memo(function FeedActions({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { callAdvertiser, isCallPending } = useCallAdvertiser();
  const shareListing = useShareListing();
  const isOwner = useIsListingOwner(listing);

  const renderAction = (
    name: 'message' | 'call' | 'stats' | 'share',
    icon: LucideIcon,
    onPress: () => void,
  ) => (
    <IconButton
      variant="overlay"
      icon={icon}
      label={t(`listing.actions.${name}`)}
      disabled={name === 'call' && isCallPending}
      onPress={onPress}
    />
  );

  return (
    <View pointerEvents="box-none" className="items-center gap-3">
      {getListingVideo(listing) && <SoundButton />}
      {isOwner ? (
        renderAction('stats', ChartColumn, () => router.navigate(`/listings/${listing.id}/stats`))
      ) : (
        <>
          <View className="items-center rounded-full bg-black/55 pb-2">
            <FavouriteButton listing={listing} variant="plain" />
            <Text
              aria-label={t('feed.likeCount', { count: listing.likeCount })}
              variant="caption"
              weight="semibold"
              color="on-navy"
              className="pointer-events-none -mt-2 px-1"
            >
              {formatNumber(listing.likeCount)}
            </Text>
          </View>
          {renderAction('message', MessageCircle, () => messageAdvertiser(listing))}
          {listing.showPhone && renderAction('call', Phone, () => callAdvertiser(listing.id))}
        </>
      )}
      {renderAction('share', Share2, () => shareListing(listing))}
      <IconButton
        variant="gold"
        icon={Info}
        label={t('listing.actions.details')}
        onPress={() => router.navigate(`/listings/${listing.id}`)}
      />
    </View>
  );
});
