import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PickedMedia } from '@/adapters/files/FileAdapter';

/** The size of the server's largest rendition. */
const MAX_EDGE = 1920;
const JPEG_QUALITY = 0.85;
/** The manipulator decodes the whole bitmap, at 4 bytes a pixel, so larger photos go as they are. */
const MAX_DECODED_PIXELS = 25_000_000;

/** Returns the URI of a photo without the pixels that the server would discard. */
export async function downscalePhoto({
  uri,
  width,
  height,
  mimeType,
}: PickedMedia): Promise<string> {
  const scale = MAX_EDGE / Math.max(width, height);
  // A JPEG would turn the transparent pixels of a floor plan black.
  if (scale >= 1 || width * height > MAX_DECODED_PIXELS || mimeType === 'image/png') return uri;

  const context = ImageManipulator.manipulate(uri).resize({ width: Math.round(width * scale) });
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Native bitmaps would otherwise accumulate until the next garbage collection.
  context.release();
  image.release();
  return result.uri;
}
