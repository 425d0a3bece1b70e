import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListingVideo } from '@/components/playback/ListingVideo';
import { MediaCarousel } from '@/components/playback/MediaCarousel';
import type { MediaFit } from '@/components/playback/MediaStill';
import { SeekBar } from '@/components/playback/SeekBar';
import { SoundButton } from '@/components/playback/SoundButton';
import { Badge } from '@/components/ui/Badge';
import { Photo } from '@/components/ui/Photo';
import { useListingView } from '@/hooks/listing/useListingView';
import { useVideoPlayers } from '@/hooks/playback/useVideoPlayers';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { getListingPhotos, getListingVideo } from '@/lib/listing/listingMedia';
import type { Listing, Media } from '@/types/api';

interface GalleryProps {
  listing: Listing;
  initialMediaId?: string;
  videoFit: MediaFit;
  isPaused: boolean;
  renderPhoto: (photo: Media) => ReactNode;
  renderVideoOverlay: (video: Media) => ReactNode;
}

/** The listing's video, then its photos. It fills its parent and has a player of its own. */
export function Gallery({
  listing,
  initialMediaId,
  videoFit,
  isPaused,
  renderPhoto,
  renderVideoOverlay,
}: GalleryProps) {
  const { t } = useTranslation();
  const isScreenVisible = useIsScreenVisible();
  const video = getListingVideo(listing);
  const mediaItems = [...(video ? [video] : []), ...getListingPhotos(listing)];
  const initialIndex = Math.max(
    0,
    mediaItems.findIndex(({ id }) => id === initialMediaId),
  );
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [player] = useVideoPlayers(video ? 1 : 0);
  const isVideoSelected = video !== undefined && activeIndex === 0;
  useListingView(listing.id, {
    isOnScreen: isScreenVisible,
    hasVideo: video !== undefined,
    player,
  });

  if (mediaItems.length === 0) return <Photo url={null} className="flex-1" />;

  const renderVideo = (media: Media) => (
    <>
      <ListingVideo
        video={media}
        player={player}
        contentFit={videoFit}
        isActive={isScreenVisible}
        isPaused={isPaused || !isVideoSelected}
      >
        {renderVideoOverlay(media)}
      </ListingVideo>
      {player && <SeekBar player={player} durationS={media.durationS ?? 0} />}
    </>
  );

  return (
    <>
      <MediaCarousel
        mediaItems={mediaItems}
        initialIndex={initialIndex}
        onIndexChange={setActiveIndex}
        renderMedia={(media) => (media.kind === 'video' ? renderVideo(media) : renderPhoto(media))}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-3 bottom-3 min-h-11 flex-row items-end justify-between"
      >
        <Badge
          tone="overlay"
          icon={Images}
          label={t('details.gallery.position', {
            position: activeIndex + 1,
            total: mediaItems.length,
          })}
          className="pointer-events-none"
        />
        {isVideoSelected && <SoundButton />}
      </View>
    </>
  );
}
