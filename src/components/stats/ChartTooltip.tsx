import { useState } from 'react';
import { View } from 'react-native';

import { DirectionView } from '@/components/ui/DirectionView';
import { Text } from '@/components/ui/Text';
import { useDirection } from '@/hooks/useDirection';

const ARROW_SIZE = 8;

interface ChartTooltipProps {
  title: string;
  subtitle: string;
  anchorX: number;
  availableWidth: number;
}

/** A label above the bars, where a finger does not cover it, that points at `anchorX`. */
export function ChartTooltip({ title, subtitle, anchorX, availableWidth }: ChartTooltipProps) {
  const direction = useDirection();
  const [width, setWidth] = useState(0);
  const offsetX = Math.max(0, Math.min(anchorX - width / 2, availableWidth - width));

  return (
    <View className="items-start">
      <View
        style={{ transform: [{ translateX: offsetX }] }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <DirectionView
          direction={direction}
          className="flex-row items-center gap-2 rounded-lg bg-foreground px-2.5 py-1"
        >
          <Text variant="chip" weight="bold" color="card">
            {title}
          </Text>
          <Text variant="caption" color="card">
            {subtitle}
          </Text>
        </DirectionView>
      </View>
      <View
        className="-mt-1 size-2 bg-foreground"
        style={{ transform: [{ translateX: anchorX - ARROW_SIZE / 2 }, { rotate: '45deg' }] }}
      />
    </View>
  );
}
