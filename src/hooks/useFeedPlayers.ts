import type { VideoPlayer } from 'expo-video';
import { useState } from 'react';

import { getListingVideo } from '@/lib/listingMedia';
import type { Listing } from '@/types/api';

import { useVideoPlayers } from './useVideoPlayers';

const PLAYER_COUNT = 3;

interface FeedPlayers {
  getPlayer: (index: number) => VideoPlayer | undefined;
  onVideoSettled: (listingId: string) => void;
}

/** Assigns three pooled players to the active card and its neighbours. */
export function useFeedPlayers(listings: Listing[], activeIndex: number): FeedPlayers {
  const players = useVideoPlayers(PLAYER_COUNT);
  const [settledListingId, setSettledListingId] = useState<string>();
  const activeListing = listings[activeIndex];
  const isActiveVideoStarting =
    activeListing && getListingVideo(activeListing) && activeListing.id !== settledListingId;

  function needsPlayer(index: number): boolean {
    if (index === activeIndex) return true;
    if (Math.abs(index - activeIndex) > 1) return false;
    // A starting video gets the whole bandwidth. The card that just played keeps what it loaded.
    return !isActiveVideoStarting || listings[index]?.id === settledListingId;
  }

  return {
    getPlayer: (index) => (needsPlayer(index) ? players[index % PLAYER_COUNT] : undefined),
    onVideoSettled: setSettledListingId,
  };
}
