import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';

const SELECTED_ICON_SCALE = 1.08;

interface TabButtonProps {
  icon: LucideIcon;
  label: string;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ icon, label, badgeCount, isSelected, onPress }: TabButtonProps) {
  const color = isSelected ? 'primary' : 'muted';
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isSelected ? SELECTED_ICON_SCALE : 1) }],
  }));

  return (
    <PressableScale
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      aria-valuetext={badgeCount > 0 ? String(badgeCount) : undefined}
      className="min-h-[58px] min-w-11 shrink grow justify-center pb-1 pt-1.5"
      onPress={onPress}
    >
      <View className="items-center">
        <View
          className={clsx(
            'h-[30px] w-12 items-center justify-center rounded-full',
            isSelected ? 'bg-tint' : 'bg-tint/0',
          )}
        >
          <Animated.View style={iconStyle}>
            <Icon icon={icon} size={21} color={color} />
          </Animated.View>
          <CountBadge count={badgeCount} className="absolute -top-1 start-7" />
        </View>
        <Text
          variant="micro"
          weight={isSelected ? 'semibold' : 'medium'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}
