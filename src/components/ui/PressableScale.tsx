import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const PRESSED_SCALE = 0.95;
const SPRING = { duration: 180, dampingRatio: 0.7 };

export interface PressableScaleProps extends Omit<
  PressableProps,
  'children' | 'onPressIn' | 'onPressOut'
> {
  children?: ReactNode;
}

/** A touch target whose content shrinks while pressed. `className` places the target. */
export function PressableScale({ children, ...props }: PressableScaleProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Pressable
      role="button"
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      {...props}
    >
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </Pressable>
  );
}
