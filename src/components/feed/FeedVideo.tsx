import type { VideoPlayer } from 'expo-video';
import Pause from 'lucide-react-native/icons/pause';
import { useDeferredValue, useState } from 'react';

import { CenteredIndicator } from '@/components/playback/CenteredIndicator';
import { ListingVideo } from '@/components/playback/ListingVideo';
import { Scrim } from '@/components/playback/Scrim';
import { SeekBar } from '@/components/playback/SeekBar';
import { Icon } from '@/components/ui/Icon';
import { toggleSound } from '@/store/usePlaybackStore';
import type { Media } from '@/types/api';

import { FeedGestures } from './FeedGestures';
import { BOTTOM_SCRIM_HEIGHT, selectFeedFit } from './feedLayout';
import { SoundIndicator } from './SoundIndicator';

interface FeedVideoProps {
  video: Media;
  player: VideoPlayer | undefined;
  isActive: boolean;
  onDoubleTap?: () => void;
  onSettled?: () => void;
}

export function FeedVideo({ video, player, isActive, onDoubleTap, onSettled }: FeedVideoProps) {
  const [isHeld, setIsHeld] = useState(false);
  if (isHeld && !isActive) setIsHeld(false);
  // Mounting the controls takes longer than starting the video, so it comes second.
  const hasControls = useDeferredValue(isActive);

  return (
    <>
      <ListingVideo
        video={video}
        player={player}
        contentFit={selectFeedFit(video)}
        isActive={isActive}
        isPaused={isHeld}
        onSettled={onSettled}
      >
        {hasControls && (
          <FeedGestures onTap={toggleSound} onDoubleTap={onDoubleTap} onHoldChange={setIsHeld} />
        )}
      </ListingVideo>
      <Scrim edge="bottom" height={BOTTOM_SCRIM_HEIGHT} />
      {isHeld && (
        <CenteredIndicator>
          <Icon icon={Pause} size={26} color="on-navy" isFilled />
        </CenteredIndicator>
      )}
      {hasControls && <SoundIndicator />}
      {hasControls && player && <SeekBar player={player} durationS={video.durationS ?? 0} />}
    </>
  );
}
