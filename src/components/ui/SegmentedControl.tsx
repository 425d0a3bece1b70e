import { clsx } from 'clsx';
import { View } from 'react-native';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

const VARIANTS = {
  onCard: { track: 'bg-field', thumb: 'bg-primary', color: 'muted', selectedColor: 'on-primary' },
  floating: {
    track: 'bg-card',
    thumb: 'bg-primary',
    color: 'foreground',
    selectedColor: 'on-primary',
  },
  onNavy: { track: 'bg-white/10', thumb: 'bg-white', color: 'on-navy', selectedColor: 'navy' },
  overlay: { track: 'bg-black/45', thumb: 'bg-white', color: 'on-navy', selectedColor: 'navy' },
} as const;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  variant?: keyof typeof VARIANTS;
  className?: string;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'onCard',
  className,
}: SegmentedControlProps<Value>) {
  const { track, thumb, color, selectedColor } = VARIANTS[variant];

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row rounded-full px-1', track, className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            className="flex-1 py-1"
            onPress={() => onChange(option.value)}
          >
            <View
              className={clsx(
                'min-h-9 justify-center rounded-full px-1',
                isSelected ? thumb : 'bg-card/0',
              )}
            >
              <Text
                weight="semibold"
                align="center"
                numberOfLines={1}
                color={isSelected ? selectedColor : color}
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}
