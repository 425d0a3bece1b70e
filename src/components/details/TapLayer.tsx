import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MAX_TAP_DISTANCE = 10;

/** A button that covers a slide. Unlike a Pressable, it does not fire at the end of a swipe. */
export function TapLayer({ label, onTap }: { label: string; onTap: () => void }) {
  const tap = Gesture.Tap().runOnJS(true).maxDistance(MAX_TAP_DISTANCE).onStart(onTap);

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onTap}
        className="absolute inset-0"
      />
    </GestureDetector>
  );
}
