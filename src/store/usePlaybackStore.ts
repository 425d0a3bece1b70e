import { create } from 'zustand';

/** Long enough for the next card to select its rendition. */
export const SINGLE_STALL_EXPIRY_MS = 5_000;
/** Without this, a slow connection would return to 720p and stall on every second card. */
export const REPEATED_STALL_EXPIRY_MS = 2 * 60_000;

interface PlaybackState {
  /** Shared by every player. Not persisted, so that a launch is always silent. */
  isMuted: boolean;
  /** Both in milliseconds since the epoch. */
  stalledAt: number;
  stallExpiresAt: number;
}

export const usePlaybackStore = create<PlaybackState>()(() => ({
  isMuted: true,
  stalledAt: 0,
  stallExpiresAt: 0,
}));

export function toggleSound(): void {
  usePlaybackStore.setState(({ isMuted }) => ({ isMuted: !isMuted }));
}

export function recordStall(): void {
  const now = Date.now();
  const isRepeated = now - usePlaybackStore.getState().stalledAt < REPEATED_STALL_EXPIRY_MS;
  const expiryMs = isRepeated ? REPEATED_STALL_EXPIRY_MS : SINGLE_STALL_EXPIRY_MS;
  usePlaybackStore.setState({ stalledAt: now, stallExpiresAt: now + expiryMs });
}

export function hasStalledRecently(): boolean {
  return Date.now() < usePlaybackStore.getState().stallExpiresAt;
}
