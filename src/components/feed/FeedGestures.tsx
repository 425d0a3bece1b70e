import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { HeartBurst } from './HeartBurst';

const MAX_TAP_DISTANCE = 12;
const MAX_DOUBLE_TAP_DISTANCE = 48;
const MAX_DOUBLE_TAP_DELAY_MS = 240;
const MIN_HOLD_DURATION_MS = 300;

interface FeedGesturesProps extends PropsWithChildren {
  onTap?: () => void;
  onDoubleTap?: () => void;
  onHoldChange: (isHeld: boolean) => void;
}

export function FeedGestures({ onTap, onDoubleTap, onHoldChange, children }: FeedGesturesProps) {
  const [burst, setBurst] = useState({ count: 0, x: 0, y: 0 });

  const tap = Gesture.Tap()
    .withTestId('tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => onTap?.());
  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .runOnJS(true)
    .enabled(onDoubleTap !== undefined)
    .numberOfTaps(2)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      setBurst({ count: burst.count + 1, x, y });
      onDoubleTap?.();
    });
  const hold = Gesture.LongPress()
    .withTestId('hold')
    .runOnJS(true)
    .minDuration(MIN_HOLD_DURATION_MS)
    .onStart(() => onHoldChange(true))
    .onFinalize(() => onHoldChange(false));

  return (
    <GestureDetector
      gesture={Gesture.Race(hold, Gesture.Exclusive(doubleTap, tap))}
      touchAction="pan-y"
    >
      <View collapsable={false} className="absolute inset-0">
        {children}
        {burst.count > 0 && <HeartBurst key={burst.count} x={burst.x} y={burst.y} />}
      </View>
    </GestureDetector>
  );
}
