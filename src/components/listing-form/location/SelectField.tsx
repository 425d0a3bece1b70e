import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface SelectFieldProps {
  label: string;
  value: string | undefined;
  placeholder: string;
  onPress: () => void;
}

export function SelectField({ label, value, placeholder, onPress }: SelectFieldProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value ?? placeholder}`}
      className="min-h-14 flex-1 flex-row items-center gap-1 rounded-xl border border-outline bg-field px-3 py-1 active:opacity-70"
      onPress={onPress}
    >
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text weight="semibold" color={value ? 'foreground' : 'muted'} numberOfLines={1}>
          {value ?? placeholder}
        </Text>
      </View>
      <Icon icon={ChevronDown} size={16} color="muted" />
    </Pressable>
  );
}
