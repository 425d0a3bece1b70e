import type { MediaFit } from '@/components/playback/MediaStill';
import type { Media } from '@/types/api';

export const BOTTOM_SCRIM_HEIGHT = 340;
/** A narrower screen gets a smaller price and no wordmark. */
export const MIN_REGULAR_WIDTH = 360;

/** Filling a tall card with landscape or square media would crop most of it. */
export function selectFeedFit({ width, height }: Media): MediaFit {
  return width && height && width >= height ? 'contain' : 'cover';
}
