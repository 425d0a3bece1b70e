import type { ReactNode } from 'react';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';

import { DirectionView } from '@/components/ui/DirectionView';
import { useDirection } from '@/hooks/useDirection';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Media } from '@/types/api';

const AUTOPLAY_INTERVAL_MS = 3_000;
const SLIDE_ANIMATION = { type: 'timing', duration: 320 } as const;

function allowVerticalScroll(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]).failOffsetY([-16, 16]).maxPointers(1);
  gesture.config.touchAction = 'pan-y';
}

interface MediaCarouselProps {
  mediaItems: Media[];
  initialIndex?: number;
  isLooping?: boolean;
  isAutoplaying?: boolean;
  onIndexChange: (index: number) => void;
  renderMedia: (media: Media) => ReactNode;
}

/** Fills its parent. The library lays out left to right only, so Arabic gets reversed items. */
export function MediaCarousel({
  mediaItems,
  initialIndex = 0,
  isLooping = false,
  isAutoplaying = false,
  onIndexChange,
  renderMedia,
}: MediaCarouselProps) {
  const { size, onLayout } = useLayoutSize();
  const direction = useDirection();
  const isReversed = direction === 'rtl';
  const itemCount = mediaItems.length;
  const isScrollable = itemCount > 1;
  const mirrorIndex = (index: number): number => (isReversed ? itemCount - 1 - index : index);

  function reportIndex(progress: number): void {
    // The progress of a looping carousel is unbounded in both directions.
    onIndexChange(mirrorIndex(((Math.round(progress) % itemCount) + itemCount) % itemCount));
  }

  return (
    <DirectionView direction="ltr" className="absolute inset-0 overflow-hidden" onLayout={onLayout}>
      <Carousel
        key={`${direction}:${itemCount}`}
        data={isReversed ? [...mediaItems].reverse() : mediaItems}
        defaultIndex={mirrorIndex(initialIndex)}
        loop={isLooping && isScrollable}
        scrollEnabled={isScrollable}
        autoplay={isAutoplaying && isScrollable}
        autoplayDirection={isReversed ? 'backward' : 'forward'}
        autoplayInterval={AUTOPLAY_INTERVAL_MS}
        animation={SLIDE_ANIMATION}
        renderWindowSize={3}
        style={{ width: size.width, height: '100%' }}
        onConfigurePanGesture={allowVerticalScroll}
        onProgressChange={reportIndex}
        renderItem={({ item }) => (
          <DirectionView direction={direction} className="flex-1 overflow-hidden">
            {renderMedia(item)}
          </DirectionView>
        )}
      />
    </DirectionView>
  );
}
