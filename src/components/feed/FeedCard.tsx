import type { VideoPlayer } from 'expo-video';
import { memo } from 'react';
import { View } from 'react-native';

import { useFavourite } from '@/hooks/favourites/useFavourite';
import { useListingView } from '@/hooks/listing/useListingView';
import { getListingVideo } from '@/lib/listing/listingMedia';
import type { Listing } from '@/types/api';

import { FeedActions } from './FeedActions';
import { FeedCardInfo } from './FeedCardInfo';
import { FeedCardMedia } from './FeedCardMedia';

interface FeedCardProps {
  listing: Listing;
  height: number;
  player: VideoPlayer | undefined;
  isActive: boolean;
  onVideoSettled: (listingId: string) => void;
}

export const FeedCard = memo(function FeedCard({
  listing,
  height,
  player,
  isActive,
  onVideoSettled,
}: FeedCardProps) {
  const { addFavourite } = useFavourite(listing);
  const hasVideo = getListingVideo(listing) !== undefined;
  useListingView(listing.id, { isOnScreen: isActive, hasVideo, player });

  return (
    <View testID="feed-card" aria-hidden={!isActive} className="overflow-hidden" style={{ height }}>
      {/* The list recycles cards. The key discards the previous listing's playback state. */}
      <FeedCardMedia
        key={listing.id}
        listing={listing}
        player={player}
        isActive={isActive}
        onDoubleTap={addFavourite}
        onVideoSettled={() => onVideoSettled(listing.id)}
      />
      <View pointerEvents="box-none" className="flex-1 flex-row items-end gap-2 px-4 pb-6">
        <FeedCardInfo listing={listing} />
        <FeedActions listing={listing} />
      </View>
    </View>
  );
});
