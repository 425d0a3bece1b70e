import { type PropsWithChildren, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useDirection } from '@/hooks/useDirection';
import { COLUMN_COUNT, getDropIndex } from '@/lib/listing-form/photoGrid';

/** The width is rounded down, because a row that exceeds 100% by a fraction wraps early. */
export const CELL_STYLE: ViewStyle = {
  width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`,
  padding: 4,
};
export const DRAG_DELAY_MS = 250;
const DRAGGED_SCALE = 1.08;

interface DraggableCellProps extends PropsWithChildren {
  index: number;
  cellCount: number;
  onDrop: (index: number) => void;
}

/** A square cell of the photo grid that follows the finger after a long press. */
export function DraggableCell({ index, cellCount, onDrop, children }: DraggableCellProps) {
  const columnDirection = useDirection() === 'rtl' ? -1 : 1;
  const [cellSize, setCellSize] = useState(1);
  const translation = useSharedValue<{ x: number; y: number } | null>(null);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(() => translation.set({ x: 0, y: 0 }))
    .onUpdate(({ translationX, translationY }) =>
      translation.set({ x: translationX, y: translationY }),
    )
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const columns = (columnDirection * translationX) / cellSize;
      const rows = translationY / cellSize;
      if (isCompleted) onDrop(getDropIndex(index, { columns, rows }, cellCount));
    })
    .onFinalize(() => translation.set(null));

  const animatedStyle = useAnimatedStyle(() => {
    const offset = translation.get();
    return {
      zIndex: offset ? 1 : 0,
      transform: [
        { translateX: offset?.x ?? 0 },
        { translateY: offset?.y ?? 0 },
        { scale: withSpring(offset ? DRAGGED_SCALE : 1) },
      ],
    };
  });

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <Animated.View
        style={[CELL_STYLE, animatedStyle]}
        onLayout={({ nativeEvent }) => setCellSize(nativeEvent.layout.width)}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
