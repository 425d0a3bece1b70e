import { create } from 'zustand';

interface PlaybackState {
  /** Shared by every player. Not persisted, so that a launch is always silent. */
  isMuted: boolean;
  /** The time of the most recent stall, in milliseconds since the epoch. */
  stalledAt: number | null;
}

export const usePlaybackStore = create<PlaybackState>()(() => ({ isMuted: true, stalledAt: null }));

export function toggleSound(): void {
  usePlaybackStore.setState(({ isMuted }) => ({ isMuted: !isMuted }));
}

export function recordStall(): void {
  usePlaybackStore.setState({ stalledAt: Date.now() });
}
