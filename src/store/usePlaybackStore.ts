import { create } from 'zustand';

/** Long enough for the next card to select its rendition. */
export const SINGLE_STALL_EXPIRY_MS = 5_000;
/** Without this, a slow connection would return to 720p and stall on every second card. */
export const REPEATED_STALL_EXPIRY_MS = 2 * 60_000;
/** Waiting for data after a seek says nothing about the connection. */
const SEEK_GRACE_PERIOD_MS = 2_000;

interface PlaybackState {
  /** Shared by every player. Not persisted, so that a launch is always silent. */
  isMuted: boolean;
  /** The video of the card that a feed last scrolled to. It changes before the feed renders. */
  scrolledVideoId: string | undefined;
  /** This and the following are in milliseconds since the epoch. */
  seekedAt: number;
  stalledAt: number;
  stallExpiresAt: number;
}

export const usePlaybackStore = create<PlaybackState>()(() => ({
  isMuted: true,
  scrolledVideoId: undefined,
  seekedAt: 0,
  stalledAt: 0,
  stallExpiresAt: 0,
}));

export function toggleSound(): void {
  usePlaybackStore.setState(({ isMuted }) => ({ isMuted: !isMuted }));
}

export function recordScrolledVideo(scrolledVideoId: string | undefined): void {
  usePlaybackStore.setState({ scrolledVideoId });
}

export function recordSeek(): void {
  usePlaybackStore.setState({ seekedAt: Date.now() });
}

export function recordStall(): void {
  const now = Date.now();
  const { seekedAt, stalledAt } = usePlaybackStore.getState();
  if (now - seekedAt < SEEK_GRACE_PERIOD_MS) return;
  const isRepeated = now - stalledAt < REPEATED_STALL_EXPIRY_MS;
  const expiryMs = isRepeated ? REPEATED_STALL_EXPIRY_MS : SINGLE_STALL_EXPIRY_MS;
  usePlaybackStore.setState({ stalledAt: now, stallExpiresAt: now + expiryMs });
}

export function hasStalledRecently(): boolean {
  return Date.now() < usePlaybackStore.getState().stallExpiresAt;
}
