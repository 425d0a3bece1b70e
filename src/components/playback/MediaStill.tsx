import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Photo } from '@/components/ui/Photo';
import type { Media } from '@/types/api';

export type MediaFit = 'cover' | 'contain';

interface MediaStillProps {
  media: Media;
  contentFit: MediaFit;
}

/** A photo or a video's poster that fills its parent. Contained media lies over its blurhash. */
export const MediaStill = memo(function MediaStill({ media, contentFit }: MediaStillProps) {
  const { kind, url, thumbUrl, blurhash } = media;
  const isContained = contentFit === 'contain';

  return (
    <View className="absolute inset-0">
      {isContained && blurhash ? (
        <Image source={{ blurhash }} style={[StyleSheet.absoluteFill, { opacity: 0.55 }]} />
      ) : null}
      <Photo
        url={kind === 'video' ? thumbUrl : url}
        blurhash={isContained ? null : blurhash}
        contentFit={contentFit}
        className="flex-1"
      />
    </View>
  );
});
