import { clsx } from 'clsx';
import { View } from 'react-native';

import { FLOATING_SHADOW, type ThemeColor } from '@/constants/theme';

import { Icon, type IconProps } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

const VARIANTS = {
  plain: { className: '', color: 'foreground' },
  tint: { className: 'bg-tint', color: 'primary' },
  primary: { className: 'bg-primary', color: 'on-primary' },
  gold: { className: 'bg-gold', color: 'navy' },
  danger: { className: 'bg-danger-tint', color: 'danger' },
  floating: { className: 'bg-card', color: 'foreground' },
  onNavy: { className: 'bg-white/10', color: 'on-navy' },
  overlay: { className: 'bg-black/55', color: 'on-navy' },
} as const satisfies Record<string, { className: string; color: ThemeColor }>;

export interface IconButtonProps
  extends PressableScaleProps, Pick<IconProps, 'icon' | 'color' | 'isFilled' | 'isDirectional'> {
  label: string;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({
  label,
  variant = 'plain',
  icon,
  color = VARIANTS[variant].color,
  isFilled,
  isDirectional,
  children,
  ...props
}: IconButtonProps) {
  return (
    <PressableScale aria-label={label} {...props}>
      <View
        className={clsx(
          'size-11 items-center justify-center rounded-full',
          VARIANTS[variant].className,
          props.disabled && 'opacity-50',
        )}
        style={variant === 'floating' ? FLOATING_SHADOW : undefined}
      >
        <Icon
          icon={icon}
          size={22}
          color={color}
          isFilled={isFilled}
          isDirectional={isDirectional}
        />
        {children}
      </View>
    </PressableScale>
  );
}
