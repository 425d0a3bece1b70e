import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ThemeColor } from '@/constants/theme';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: { className: 'bg-tint', color: 'primary' },
  outline: { className: 'border border-outline', color: 'primary' },
  ghost: { className: '', color: 'primary' },
  gold: { className: 'bg-gold', color: 'navy' },
  danger: { className: 'bg-danger', color: 'on-primary' },
  dangerTint: { className: 'bg-danger-tint', color: 'danger' },
} as const satisfies Record<string, { className: string; color: ThemeColor }>;

const SIZES = {
  small: { className: 'min-h-9 gap-1.5 px-3.5', textVariant: 'chip', iconSize: 16 },
  medium: { className: 'min-h-11 gap-2 px-4', textVariant: 'body', iconSize: 18 },
  large: { className: 'min-h-[52px] gap-2 px-5', textVariant: 'row', iconSize: 20 },
} as const;

export interface ButtonProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isLoading?: boolean;
  /** Looks disabled but still takes a press, so that `onPress` can say why. */
  isDimmed?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading,
  isDimmed,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const { color } = VARIANTS[variant];
  const { textVariant, iconSize } = SIZES[size];

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={clsx('min-h-11 justify-center', className)}
      {...props}
    >
      <View
        className={clsx(
          'flex-row items-center justify-center rounded-full py-1',
          VARIANTS[variant].className,
          SIZES[size].className,
          (disabled || isDimmed) && 'opacity-50',
        )}
      >
        {isLoading ? (
          <Spinner color={color} />
        ) : (
          icon && <Icon icon={icon} size={iconSize} color={color} />
        )}
        <Text
          variant={textVariant}
          weight="semibold"
          color={color}
          align="center"
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}
