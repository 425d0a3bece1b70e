import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { UserText } from './UserText';

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  icon?: LucideIcon;
}

export function OptionRow({ label, isSelected, onPress, role = 'radio', icon }: OptionRowProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'min-h-[52px] flex-row items-center gap-3 rounded-tile border px-4 py-2 active:opacity-70',
        isSelected ? 'border-primary bg-tint' : 'border-field bg-field',
      )}
    >
      {icon && <Icon icon={icon} color={isSelected ? 'primary' : 'muted'} />}
      <UserText
        variant="row"
        align="start"
        weight={isSelected ? 'semibold' : 'medium'}
        color={isSelected ? 'primary' : 'foreground'}
        className="flex-1"
      >
        {label}
      </UserText>
      {isSelected && <Icon icon={Check} color="primary" />}
    </Pressable>
  );
}
