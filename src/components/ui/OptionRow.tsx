import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { UserText } from './UserText';

const MARKS = {
  radio: { selected: Check, unselected: null },
  checkbox: { selected: SquareCheck, unselected: Square },
};

interface OptionRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: keyof typeof MARKS;
  icon?: LucideIcon;
}

export function OptionRow({ label, isSelected, onPress, role = 'radio', icon }: OptionRowProps) {
  const mark = MARKS[role][isSelected ? 'selected' : 'unselected'];
  const iconColor = isSelected ? 'primary' : 'muted';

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
      {icon && <Icon icon={icon} color={iconColor} />}
      <UserText
        variant="row"
        align="start"
        weight={isSelected ? 'semibold' : 'medium'}
        color={isSelected ? 'primary' : 'foreground'}
        className="flex-1"
      >
        {label}
      </UserText>
      {mark && <Icon icon={mark} color={iconColor} />}
    </Pressable>
  );
}
