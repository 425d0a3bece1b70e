import { clsx } from 'clsx';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import { detectTextLocale } from '@/lib/textDirection';

import { Icon } from './Icon';
import { UserText } from './UserText';

const SIZES = {
  medium: { className: 'size-11', textVariant: 'row', iconSize: 20 },
  large: { className: 'size-16', textVariant: 'title', iconSize: 28 },
} as const;

/** An Arabic name gives one letter, because two would join into a word. */
function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(([firstCharacter]) => firstCharacter);
  return initials
    .slice(0, detectTextLocale(name) === 'en' ? 2 : 1)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 'medium' }: { name: string; size?: keyof typeof SIZES }) {
  const { className, textVariant, iconSize } = SIZES[size];
  const initials = getInitials(name);

  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center rounded-full bg-primary', className)}
    >
      {initials ? (
        <UserText variant={textVariant} weight="bold" color="on-primary" allowFontScaling={false}>
          {initials}
        </UserText>
      ) : (
        <Icon icon={UserRound} size={iconSize} color="on-primary" />
      )}
    </View>
  );
}
