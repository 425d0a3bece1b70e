import { type ReactNode, useRef, useState } from 'react';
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
  const nearestPage = useRef(mirrorIndex(initialIndex));
  const [isPastMidpoint, setIsPastMidpoint] = useState(false);

  function trackProgress(progress: number): void {
    const page = Math.round(progress);
    if (page === nearestPage.current) return;
    nearestPage.current = page;
    setIsPastMidpoint(true);
    // The page of a looping carousel is unbounded in both directions.
    onIndexChange(mirrorIndex(((page % itemCount) + itemCount) % itemCount));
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
        onProgressChange={trackProgress}
        onScrollStart={() => setIsPastMidpoint(false)}
        // "page" follows a light flick, but undoes a long drag that ends without velocity.
        snapMode={isPastMidpoint ? 'nearest' : 'page'}
        snapMomentum={0}
        renderItem={({ item }) => (
          <DirectionView direction={direction} className="flex-1 overflow-hidden">
            {renderMedia(item)}
          </DirectionView>
        )}
      />
    </DirectionView>
  );
}
