import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { CenteredIndicator } from '@/components/playback/CenteredIndicator';
import { Icon } from '@/components/ui/Icon';
import { usePlaybackStore } from '@/store/usePlaybackStore';

const VISIBLE_DURATION_MS = 600;

/** Appears briefly when the sound is switched on or off. */
export const SoundIndicator = memo(function SoundIndicator() {
  const isMuted = usePlaybackStore((playback) => playback.isMuted);
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () =>
      usePlaybackStore.subscribe((playback, previousPlayback) => {
        if (playback.isMuted === previousPlayback.isMuted) return;
        opacity.set(1);
        opacity.set(withDelay(VISIBLE_DURATION_MS, withTiming(0), ReduceMotion.Never));
      }),
    [opacity],
  );

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, animatedStyle]}>
      <CenteredIndicator>
        <Icon icon={isMuted ? VolumeX : Volume2} size={28} color="on-navy" />
      </CenteredIndicator>
    </Animated.View>
  );
});
