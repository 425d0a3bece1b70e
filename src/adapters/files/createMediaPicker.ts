import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as RepresentationMode,
} from 'expo-image-picker';

import type { FileAdapter } from './FileAdapter';

/** expo-image-picker reports durations in milliseconds on a phone and in seconds in a browser. */
export function createMediaPicker(durationUnitsPerSecond: number): FileAdapter['pickMedia'] {
  return async (kind, maxCount) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: kind === 'video' ? 'videos' : 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
      // Compatible turns HEIC into JPEG, but it would also re-encode HEVC video at a larger size.
      preferredAssetRepresentationMode:
        kind === 'video' ? RepresentationMode.Current : RepresentationMode.Compatible,
    });
    return (assets ?? []).map(({ uri, mimeType, width, height, duration }) => ({
      uri,
      mimeType,
      // Android reports -1 for a format that only the server can decode, such as HEIC before 9.
      width: Math.max(width, 0),
      height: Math.max(height, 0),
      durationSeconds:
        duration && Number.isFinite(duration) ? duration / durationUnitsPerSecond : null,
    }));
  };
}
