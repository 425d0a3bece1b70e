import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 6;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartScrubberProps {
  label: string;
  valueText: string;
  barCount: number;
  width: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Covers a chart whose bars are too narrow to tap, and selects the bar under a tap or a drag. */
export function ChartScrubber({
  label,
  valueText,
  barCount,
  width,
  selectedIndex,
  onSelect,
}: ChartScrubberProps) {
  const selectBar = (index: number) => onSelect(Math.max(0, Math.min(index, barCount - 1)));
  const selectBarAt = ({ x }: { x: number }) => selectBar(Math.floor((x / width) * barCount));

  // A vertical drag is left to the screen's scroll view.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectBarAt),
    Gesture.Tap().runOnJS(true).onEnd(selectBarAt),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        style={StyleSheet.absoluteFill}
        onAccessibilityAction={({ nativeEvent }) =>
          selectBar(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
      />
    </GestureDetector>
  );
}
