import { useFocusEffect } from 'expo-router';
import type { VideoPlayer } from 'expo-video';
import { useCallback, useEffect, useState } from 'react';

import { createLoopingPlayer } from '@/lib/playback/videoPlayer';

/** A pool of players that exists only while the screen is focused: a phone has few decoders. */
export function useVideoPlayers(playerCount: number): VideoPlayer[] {
  const [players, setPlayers] = useState<VideoPlayer[]>([]);

  useFocusEffect(
    useCallback(() => {
      setPlayers(Array.from({ length: playerCount }, createLoopingPlayer));
      return () => setPlayers([]);
    }, [playerCount]),
  );
  // A released player throws on any use, so this waits for the render that detaches the pool.
  useEffect(() => () => players.forEach((player) => player.release()), [players]);

  return players;
}
