import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { UserText } from './UserText';

export interface ListRowProps extends Omit<PressableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  hint?: string;
  value?: string;
  isDestructive?: boolean;
  /** Replaces the chevron; null shows nothing. */
  trailing?: ReactNode;
}

const CHEVRON = <Icon icon={ChevronRight} size={18} color="muted" isDirectional />;

export function ListRow({
  icon,
  label,
  hint,
  value,
  isDestructive,
  trailing = CHEVRON,
  ...props
}: ListRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={value ?? hint}
      className="min-h-16 flex-row items-center gap-3 bg-card px-4 py-3 active:bg-field"
      {...props}
    >
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
      <View className="flex-1">
        <Text variant="row" color={isDestructive ? 'danger' : 'foreground'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {value ? (
        <UserText color="muted" numberOfLines={1} className="max-w-[45%]">
          {value}
        </UserText>
      ) : null}
      {trailing}
    </Pressable>
  );
}
