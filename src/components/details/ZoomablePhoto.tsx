import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MediaStill } from '@/components/playback/MediaStill';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Media } from '@/types/api';

const MAX_SCALE = 4;

/** Follows a pinch, and returns to its size when the fingers lift. */
export function ZoomablePhoto({ photo }: { photo: Media }) {
  const { size, onLayout } = useLayoutSize();
  const center = { x: size.width / 2, y: size.height / 2 };
  const scale = useSharedValue(1);
  const origin = useSharedValue({ x: 0, y: 0 });
  const translation = useSharedValue({ x: 0, y: 0 });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translation.get().x },
      { translateY: translation.get().y },
      { scale: scale.get() },
    ],
  }));

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => origin.set({ x: focalX - center.x, y: focalY - center.y }))
    .onUpdate((event) => {
      // When one finger lifts first, the focal point jumps to the other.
      if (event.numberOfPointers < 2) return;
      scale.set(clamp(event.scale, 1, MAX_SCALE));
      // Keeps the point at which the pinch began between the fingers.
      translation.set({
        x: event.focalX - center.x - origin.get().x * scale.get(),
        y: event.focalY - center.y - origin.get().y * scale.get(),
      });
    })
    .onFinalize(() => {
      scale.set(withTiming(1));
      translation.set(withTiming({ x: 0, y: 0 }));
    });

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} className="flex-1" onLayout={onLayout}>
        <Animated.View style={[{ flex: 1 }, animatedStyle]}>
          <MediaStill media={photo} contentFit="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
