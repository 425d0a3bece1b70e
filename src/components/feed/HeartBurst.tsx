import Heart from 'lucide-react-native/icons/heart';
import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { DirectionView } from '@/components/ui/DirectionView';
import { Icon } from '@/components/ui/Icon';

const HEART_SIZE = 104;
const RISE_DISTANCE = 90;
const EXIT_DELAY_MS = 450;

/** A heart that springs up at a touch position, then rises and fades. */
export function HeartBurst({ x, y }: { x: number; y: number }) {
  const scale = useSharedValue(0);
  const exitProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - exitProgress.get(),
    transform: [
      { translateY: -RISE_DISTANCE * exitProgress.get() },
      { scale: scale.get() + exitProgress.get() / 3 },
      { rotate: '-12deg' },
    ],
  }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 400, dampingRatio: 0.45 }));
    exitProgress.set(withDelay(EXIT_DELAY_MS, withTiming(1)));
  }, [scale, exitProgress]);

  return (
    // Touch coordinates start at the left edge in both layout directions.
    <DirectionView direction="ltr" className="pointer-events-none absolute inset-0">
      <Animated.View
        style={[
          { position: 'absolute', left: x - HEART_SIZE / 2, top: y - HEART_SIZE },
          animatedStyle,
        ]}
      >
        <Icon icon={Heart} size={HEART_SIZE} color="heart" isFilled />
      </Animated.View>
    </DirectionView>
  );
}
