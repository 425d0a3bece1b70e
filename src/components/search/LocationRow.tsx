import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

interface LocationRowProps {
  icon: LucideIcon;
  label: string;
  /** Undefined while the name loads. */
  value: string | undefined;
  /** Whether the value narrows the search. */
  isSet: boolean;
  onPress: () => void;
}

export function LocationRow({ icon, label, value, isSet, onPress }: LocationRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={value}
      className="min-h-16 flex-row items-center gap-3 bg-card px-4 py-2 active:bg-field"
      onPress={onPress}
    >
      <IconTile icon={icon} />
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="row" weight="semibold" color={isSet ? 'primary' : 'foreground'}>
          {value}
        </Text>
      </View>
      <Icon icon={ChevronDown} size={18} color="muted" />
    </Pressable>
  );
}
