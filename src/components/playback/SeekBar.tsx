import clsx from 'clsx';
import { useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DirectionView } from '@/components/ui/DirectionView';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { seekPlayer, TIME_UPDATE_INTERVAL_SECONDS } from '@/lib/playback/videoPlayer';

const PROGRESS_TIMING = { duration: TIME_UPDATE_INTERVAL_SECONDS * 1000, easing: Easing.linear };
const ACCESSIBILITY_STEP = 0.1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  player: VideoPlayer;
  durationS: number;
}

/** A progress line at the bottom of its parent. A timeline runs left to right in Arabic too. */
export const SeekBar = memo(function SeekBar({ player, durationS }: SeekBarProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { size, onLayout } = useLayoutSize();
  const [dragFraction, setDragFraction] = useState<number | null>(null);
  const isDragging = dragFraction !== null;
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (isDragging || !player.duration) return;
    const fraction = currentTime / player.duration;
    progress.set(fraction < progress.get() ? fraction : withTiming(fraction, PROGRESS_TIMING));
  });

  function seekByStep({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    seekPlayer(player, clamp(progress.get() + step, 0, 1));
  }

  const getFraction = (x: number): number => clamp(x / size.width, 0, 1);
  const drag = Gesture.Pan()
    .withTestId('seek')
    .runOnJS(true)
    // Smaller than the carousel's offset, so that this gesture wins inside a gallery.
    .activeOffsetX([-4, 4])
    .failOffsetY([-10, 10])
    .onUpdate(({ x }) => {
      progress.set(getFraction(x));
      setDragFraction(getFraction(x));
    })
    .onEnd(({ x }) => seekPlayer(player, getFraction(x)))
    .onFinalize(() => setDragFraction(null));

  return (
    <DirectionView
      direction="ltr"
      pointerEvents="box-none"
      className="absolute inset-0 justify-end"
    >
      {isDragging && (
        <View className="pointer-events-none absolute inset-0 items-center justify-center">
          <View className="flex-row gap-2 rounded-full bg-black/60 px-5 py-1.5">
            <Text variant="title" color="on-navy">
              {formatDuration(dragFraction * durationS)}
            </Text>
            <Text variant="title" weight="regular" color="on-navy-muted">
              /
            </Text>
            <Text variant="title" color="on-navy-muted">
              {formatDuration(durationS)}
            </Text>
          </View>
        </View>
      )}
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={t('feed.video.position')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={seekByStep}
          className="h-11 justify-end"
          onLayout={onLayout}
        >
          <View className={clsx('bg-white/25', isDragging ? 'h-2' : 'h-[3px]')}>
            <Animated.View style={[{ flex: 1, transformOrigin: 'left' }, fillStyle]}>
              <View className="flex-1 bg-gold" />
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
    </DirectionView>
  );
});
