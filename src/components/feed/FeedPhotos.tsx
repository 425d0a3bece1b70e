import clsx from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MediaCarousel } from '@/components/playback/MediaCarousel';
import { MediaStill } from '@/components/playback/MediaStill';
import { Scrim } from '@/components/playback/Scrim';
import type { Media } from '@/types/api';

import { FeedGestures } from './FeedGestures';
import { BOTTOM_SCRIM_HEIGHT, selectFeedFit } from './feedLayout';

interface FeedPhotosProps {
  photos: Media[];
  isActive: boolean;
  onDoubleTap?: () => void;
}

export function FeedPhotos({ photos, isActive, onDoubleTap }: FeedPhotosProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [activeIndex, setActiveIndex] = useState(0);
  const [isHeld, setIsHeld] = useState(false);

  return (
    <>
      <FeedGestures onDoubleTap={onDoubleTap} onHoldChange={setIsHeld}>
        <MediaCarousel
          mediaItems={photos}
          isLooping
          isAutoplaying={isActive && !isHeld && !isMotionReduced}
          onIndexChange={setActiveIndex}
          renderMedia={(photo) => <MediaStill media={photo} contentFit={selectFeedFit(photo)} />}
        />
      </FeedGestures>
      <Scrim edge="bottom" height={BOTTOM_SCRIM_HEIGHT} />
      {photos.length > 1 && (
        <View
          accessible
          role="img"
          aria-label={t('feed.photoPosition', { position: activeIndex + 1, total: photos.length })}
          className="pointer-events-none absolute inset-x-4 bottom-2 flex-row gap-1"
        >
          {photos.map(({ id }, index) => (
            <View
              key={id}
              className={clsx(
                'h-[3px] flex-1 rounded-full',
                index === activeIndex ? 'bg-gold' : 'bg-white/30',
              )}
            />
          ))}
        </View>
      )}
    </>
  );
}
