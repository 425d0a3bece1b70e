import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, tone = 'primary', icon, className }: BadgeProps) {
  const { className: toneClassName, color } = TONES[tone];

  return (
    <View
      className={clsx(
        'min-h-6 flex-row items-center gap-1 rounded-full px-2.5',
        toneClassName,
        className,
      )}
    >
      {icon && <Icon icon={icon} size={12} color={color} strokeWidth={2.5} />}
      <Text variant="caption" weight="semibold" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
