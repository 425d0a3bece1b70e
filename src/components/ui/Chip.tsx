import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

interface ChipProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  /** How many items the chip selects. */
  count?: number;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  count,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  className,
  ...props
}: ChipProps) {
  const { formatNumber } = useFormatters();
  const countLabel = count === undefined ? null : formatNumber(count);
  const iconColor = isSelected ? 'primary' : 'muted';

  return (
    <PressableScale
      role={role}
      aria-label={countLabel ? `${label} (${countLabel})` : label}
      aria-checked={role === 'button' ? undefined : isSelected}
      className={clsx('py-1', className)}
      {...props}
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-primary bg-tint' : 'border-border bg-card',
        )}
      >
        {icon && <Icon icon={icon} size={16} color={iconColor} />}
        <Text
          variant="chip"
          weight={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'primary' : 'foreground'}
          className="shrink"
        >
          {label}
        </Text>
        {countLabel ? (
          <Text variant="caption" weight="semibold" color={iconColor}>
            {countLabel}
          </Text>
        ) : null}
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={iconColor} />}
      </View>
    </PressableScale>
  );
}
