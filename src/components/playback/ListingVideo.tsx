import type { VideoPlayer } from 'expo-video';
import { useState } from 'react';

import { MediaStill } from './MediaStill';
import { VideoSurface, type VideoSurfaceProps } from './VideoSurface';

interface ListingVideoProps extends Omit<VideoSurfaceProps, 'player' | 'onRetry'> {
  /** Without a player, only the poster shows. */
  player: VideoPlayer | undefined;
}

/** Fills its parent. The video is transparent until its first frame, so the poster shows through. */
export function ListingVideo({ player, children, ...props }: ListingVideoProps) {
  const [attemptCount, setAttemptCount] = useState(1);

  return (
    <>
      <MediaStill media={props.video} contentFit={props.contentFit} />
      {player ? (
        <VideoSurface
          key={`${props.video.url}:${attemptCount}`}
          player={player}
          onRetry={() => setAttemptCount(attemptCount + 1)}
          {...props}
        >
          {children}
        </VideoSurface>
      ) : (
        children
      )}
    </>
  );
}
