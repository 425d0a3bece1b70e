import { clsx } from 'clsx';
import { Fragment, type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** One block of a skeleton. `className` gives it a size and a radius. */
export function SkeletonBlock({ className }: { className: string }) {
  return <View className={clsx('bg-border', className)} />;
}

interface SkeletonProps extends PropsWithChildren {
  repeatCount?: number;
  className?: string;
}

/** Pulses its children, which outline the content that is loading. */
export function Skeleton({ repeatCount = 1, className, children }: SkeletonProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ flexGrow: 1, flexShrink: 1, overflow: 'hidden' }, animatedStyle]}
    >
      <View className={className}>
        {Array.from({ length: repeatCount }, (_, index) => (
          <Fragment key={index}>{children}</Fragment>
        ))}
      </View>
    </Animated.View>
  );
}
