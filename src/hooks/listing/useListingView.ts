import { noop, onlineManager } from '@tanstack/react-query';
import type { VideoPlayer } from 'expo-video';
import { useEffect } from 'react';

import { useTimeout } from '@/hooks/useTimeout';
import { recordListingView } from '@/services/listings';

const VIEW_DURATION_SECONDS = 2;
/** A larger step between two time updates is a seek, not playback. */
const MAX_PLAYBACK_STEP_SECONDS = 1;

function sendView(listingId: string): void {
  // The viewer did not ask for this request, so its failure is not shown to them.
  if (onlineManager.isOnline()) recordListingView(listingId).catch(noop);
}

interface ListingViewOptions {
  isOnScreen: boolean;
  hasVideo: boolean;
  player: VideoPlayer | undefined;
}

/** Records a view after 2 s of playback, or after 2 s on screen for a listing without video. */
export function useListingView(
  listingId: string,
  { isOnScreen, hasVideo, player }: ListingViewOptions,
): void {
  useTimeout(isOnScreen && !hasVideo, VIEW_DURATION_SECONDS * 1000, () => sendView(listingId));

  useEffect(() => {
    if (!isOnScreen || !hasVideo || !player) return;
    let previousTime = 0;
    let playedSeconds = 0;

    const subscription = player.addListener('timeUpdate', ({ currentTime }) => {
      const stepSeconds = currentTime - previousTime;
      previousTime = currentTime;
      if (stepSeconds > 0 && stepSeconds <= MAX_PLAYBACK_STEP_SECONDS) playedSeconds += stepSeconds;
      if (playedSeconds < VIEW_DURATION_SECONDS) return;
      subscription.remove();
      sendView(listingId);
    });
    return () => subscription.remove();
  }, [listingId, isOnScreen, hasVideo, player]);
}
