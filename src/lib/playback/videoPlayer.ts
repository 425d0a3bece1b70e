import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { recordSeek } from '@/store/usePlaybackStore';

export const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

export function createLoopingPlayer(): VideoPlayer {
  const player = createVideoPlayer(null);
  player.loop = true;
  player.muted = true;
  // On iOS the default mode stops the user's music even for a muted video.
  player.audioMixingMode = 'auto';
  // Android would otherwise buffer 50 s of each preloaded video, and 2 s before it starts one.
  player.bufferOptions = { preferredForwardBufferDuration: 5, minBufferForPlayback: 1 };
  return player;
}

export function updatePlayer(
  player: VideoPlayer,
  { isPlaying, isMuted }: { isPlaying: boolean; isMuted: boolean },
): void {
  player.muted = isMuted;
  // Android emits timeUpdate even while paused.
  player.timeUpdateEventInterval = isPlaying ? TIME_UPDATE_INTERVAL_SECONDS : 0;
  if (isPlaying) player.play();
  else player.pause();
}

/** Stops the download and frees the decoder, so that the player can take another video. */
export function unloadPlayer(player: VideoPlayer): void {
  updatePlayer(player, { isPlaying: false, isMuted: true });
  // The synchronous call cannot be overtaken by the next replaceAsync, and null blocks no thread.
  player.replace(null, true);
}

export function seekPlayer(player: VideoPlayer, fraction: number): void {
  if (!player.duration) return;
  recordSeek();
  player.currentTime = fraction * player.duration;
}
