import type { VideoPlayer } from 'expo-video';
import { useLayoutEffect, useState } from 'react';

import { unloadPlayer } from '@/lib/playback/videoPlayer';
import { selectVideoSource } from '@/lib/playback/videoSource';
import type { Media } from '@/types/api';

interface VideoSourceState {
  /** Until this is true, the player may still hold the video of another listing. */
  isAttached: boolean;
  isBuffering: boolean;
  hasError: boolean;
}

/** Loads `video` into a pooled player for as long as the component is mounted. */
export function useVideoSource(
  player: VideoPlayer,
  { url, lowBitrateUrl }: Media,
): VideoSourceState {
  const [isAttached, setIsAttached] = useState(false);
  const [isBuffering, setIsBuffering] = useState(false);
  const [hasError, setHasError] = useState(false);

  // The cleanup of a layout effect runs before the pool releases or reassigns the player.
  useLayoutEffect(() => {
    let isCurrent = true;

    async function attachSource(): Promise<void> {
      const source = await selectVideoSource({ url, lowBitrateUrl });
      if (isCurrent) await player.replaceAsync(source);
      // A superseded replaceAsync call resolves too.
      if (isCurrent) setIsAttached(true);
    }

    const subscription = player.addListener('statusChange', ({ status }) => {
      setIsBuffering(status === 'loading');
      if (status === 'error') setHasError(true);
    });
    attachSource().catch(() => setHasError(true));

    return () => {
      isCurrent = false;
      subscription.remove();
      unloadPlayer(player);
    };
  }, [player, url, lowBitrateUrl]);

  return { isAttached, isBuffering, hasError };
}
