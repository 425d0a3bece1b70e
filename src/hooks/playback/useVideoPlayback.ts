import type { VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

import { useTimeout } from '@/hooks/useTimeout';
import { updatePlayer } from '@/lib/playback/videoPlayer';
import { recordStall, usePlaybackStore } from '@/store/usePlaybackStore';
import type { Media } from '@/types/api';

import { useVideoSource } from './useVideoSource';

/** A wait counts as a stall once it exceeds a normal start, or the pause of a seek or a loop. */
const START_STALL_THRESHOLD_MS = 1_000;
const REBUFFER_STALL_THRESHOLD_MS = 400;
/** A stall that goes on this much longer is recorded again, as a repeated stall. */
const LONG_STALL_MS = 500;
export const LOAD_TIMEOUT_MS = 15_000;

interface VideoPlayback {
  status: 'starting' | 'ready' | 'stalled' | 'failed';
  isAttached: boolean;
  onFirstFrameRender: () => void;
}

export function useVideoPlayback(
  player: VideoPlayer,
  video: Media,
  shouldPlay: boolean,
): VideoPlayback {
  const { isAttached, isBuffering, hasError } = useVideoSource(player, video);
  const isMuted = usePlaybackStore((playback) => playback.isMuted);
  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  const [isStalled, setIsStalled] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  const hasFailed = hasError || hasTimedOut;
  const isPlaying = shouldPlay && !hasFailed;
  const isWaiting = isPlaying && (isBuffering || !hasFirstFrame);
  if (isStalled && !isWaiting) setIsStalled(false);

  useEffect(() => {
    if (isAttached) updatePlayer(player, { isPlaying, isMuted });
  }, [player, isAttached, isPlaying, isMuted]);

  // A swipe switches the players inside its scroll event; `shouldPlay` follows one render later.
  useEffect(() => {
    if (!isAttached || hasFailed) return;
    return usePlaybackStore.subscribe(({ scrolledVideoId }, previousPlayback) => {
      if (scrolledVideoId === previousPlayback.scrolledVideoId) return;
      updatePlayer(player, { isPlaying: scrolledVideoId === video.id, isMuted });
    });
  }, [player, video.id, isAttached, hasFailed, isMuted]);

  const stallThresholdMs = hasFirstFrame ? REBUFFER_STALL_THRESHOLD_MS : START_STALL_THRESHOLD_MS;
  useTimeout(isWaiting, stallThresholdMs, () => {
    recordStall();
    setIsStalled(true);
  });
  useTimeout(isStalled, LONG_STALL_MS, recordStall);
  // On a dead connection, a player can wait indefinitely without reporting an error.
  useTimeout(isWaiting, LOAD_TIMEOUT_MS, () => setHasTimedOut(true));

  function getStatus(): VideoPlayback['status'] {
    if (hasFailed) return 'failed';
    if (isStalled) return 'stalled';
    return hasFirstFrame ? 'ready' : 'starting';
  }

  return { status: getStatus(), isAttached, onFirstFrameRender: () => setHasFirstFrame(true) };
}
