import type { VideoPlayer } from 'expo-video';
import { startTransition, useCallback, useState } from 'react';

import { useVideoPlayers } from '@/hooks/playback/useVideoPlayers';
import { getListingVideo } from '@/lib/listing/listingMedia';
import { usePlaybackStore } from '@/store/usePlaybackStore';
import type { Listing } from '@/types/api';

const PLAYER_COUNT = 3;

interface FeedPlayers {
  getPlayer: (index: number) => VideoPlayer | undefined;
  onVideoSettled: (listingId: string) => void;
}

/** Assigns three pooled players to the active card and its neighbours. */
export function useFeedPlayers(listings: Listing[], activeIndex: number): FeedPlayers {
  const players = useVideoPlayers(PLAYER_COUNT);
  const [settledListingId, setSettledListingId] = useState<string>();
  const hasEverStalled = usePlaybackStore((playback) => playback.stalledAt > 0);
  const activeListing = listings[activeIndex];
  const isActiveVideoStarting =
    activeListing && getListingVideo(activeListing) && activeListing.id !== settledListingId;

  function needsPlayer(index: number): boolean {
    if (index === activeIndex) return true;
    if (Math.abs(index - activeIndex) > 1) return false;
    // A paused player keeps filling its buffer, which a slow connection cannot afford.
    if (index < activeIndex && hasEverStalled) return false;
    // A starting video gets the whole bandwidth. The card that just played keeps what it loaded.
    return !isActiveVideoStarting || listings[index]?.id === settledListingId;
  }

  // As a transition, the render that starts the preload yields to the new video's first frames.
  const onVideoSettled = useCallback(
    (listingId: string) => startTransition(() => setSettledListingId(listingId)),
    [],
  );

  return {
    getPlayer: (index) => (needsPlayer(index) ? players[index % PLAYER_COUNT] : undefined),
    onVideoSettled,
  };
}
