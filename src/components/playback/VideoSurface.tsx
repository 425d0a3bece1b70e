import { type VideoPlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect } from 'react';
import { Platform, View } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';
import { useVideoPlayback } from '@/hooks/playback/useVideoPlayback';
import type { Media } from '@/types/api';

import { CenteredIndicator } from './CenteredIndicator';
import type { MediaFit } from './MediaStill';
import { VideoFailure } from './VideoFailure';

export interface VideoSurfaceProps {
  video: Media;
  player: VideoPlayer;
  contentFit: MediaFit;
  /** An inactive video is preloaded but does not play. */
  isActive: boolean;
  isPaused?: boolean;
  /** Called once the active video has started, stalled or failed. */
  onSettled?: () => void;
  onRetry: () => void;
  /** A gesture layer, placed above the video and below the Retry button. */
  children?: ReactNode;
}

export function VideoSurface({
  video,
  player,
  contentFit,
  isActive,
  isPaused,
  onSettled,
  onRetry,
  children,
}: VideoSurfaceProps) {
  const playback = useVideoPlayback(player, video, isActive && !isPaused);
  const isSettled = isActive && playback.status !== 'starting';
  // On Android each mounted view holds a surface, and a player buffers without one.
  const hasView = playback.isAttached && (isActive || Platform.OS !== 'android');

  useEffect(() => {
    if (isSettled) onSettled?.();
  }, [isSettled, onSettled]);

  return (
    <>
      {hasView && (
        <View aria-hidden className="pointer-events-none absolute inset-0">
          <VideoView
            player={player}
            contentFit={contentFit}
            nativeControls={false}
            allowsVideoFrameAnalysis={false}
            playsInline
            // A SurfaceView with contentFit "cover" draws over its neighbours.
            surfaceType="textureView"
            onFirstFrameRender={playback.onFirstFrameRender}
            style={{ width: '100%', height: '100%' }}
          />
        </View>
      )}
      {children}
      {playback.status === 'stalled' && (
        <CenteredIndicator>
          <Spinner color="on-navy" />
        </CenteredIndicator>
      )}
      {playback.status === 'failed' && <VideoFailure onRetry={onRetry} />}
    </>
  );
}
