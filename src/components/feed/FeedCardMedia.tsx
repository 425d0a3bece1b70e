import type { VideoPlayer } from 'expo-video';

import { getListingPhotos, getListingVideo } from '@/lib/listing/listingMedia';
import type { Listing } from '@/types/api';

import { FeedPhotos } from './FeedPhotos';
import { FeedVideo } from './FeedVideo';

interface FeedCardMediaProps {
  listing: Listing;
  player: VideoPlayer | undefined;
  isActive: boolean;
  onDoubleTap?: () => void;
  onVideoSettled?: () => void;
}

export function FeedCardMedia({ listing, player, onVideoSettled, ...props }: FeedCardMediaProps) {
  const video = getListingVideo(listing);

  return video ? (
    <FeedVideo video={video} player={player} onSettled={onVideoSettled} {...props} />
  ) : (
    <FeedPhotos photos={getListingPhotos(listing)} {...props} />
  );
}
