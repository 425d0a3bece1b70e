import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MediaStill } from '@/components/playback/MediaStill';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { clampZoom, NO_ZOOM, scaleZoom } from '@/lib/listing/photoZoom';
import type { Media } from '@/types/api';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_DOUBLE_TAP_DISTANCE = 48;
/** Smaller than the carousel's offset, so that a drag moves a zoomed photo instead of the slides. */
const MIN_PAN_DISTANCE = 6;

/** A pinch or a double tap zooms the photo, and a drag then moves it. */
export function ZoomablePhoto({ photo }: { photo: Media }) {
  const { size, onLayout } = useLayoutSize();
  const frame = { width: size.width, height: size.height };
  const aspectRatio = (photo.width ?? 1) / (photo.height ?? 1);
  const [isZoomed, setIsZoomed] = useState(false);
  const zoom = useSharedValue(NO_ZOOM);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scaled = scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame);
      zoom.set(clampZoom(scaled, aspectRatio, frame));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, zoom.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .minDistance(MIN_PAN_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = zoom.get();
      zoom.set(clampZoom({ x: x + changeX, y: y + changeY, scale }, aspectRatio, frame));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const scaled = scaleZoom(NO_ZOOM, isZoomed ? 1 : DOUBLE_TAP_SCALE, { x, y }, frame);
      zoom.set(withTiming(clampZoom(scaled, aspectRatio, frame)));
      scheduleOnRN(setIsZoomed, !isZoomed);
    });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} className="flex-1" onLayout={onLayout}>
        <Animated.View testID="zoomable-photo" style={[{ flex: 1 }, animatedStyle]}>
          <MediaStill media={photo} contentFit="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
