import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';

interface AddMediaButtonProps {
  icon: LucideIcon;
  label: string;
  /** Without a hint, the button is a square that fits a cell of the photo grid. */
  hint?: string;
  isLoading: boolean;
  onPress: () => void;
}

export function AddMediaButton({ icon, label, hint, isLoading, onPress }: AddMediaButtonProps) {
  return (
    <PressableScale
      aria-label={label}
      accessibilityHint={hint}
      disabled={isLoading}
      onPress={onPress}
    >
      <View
        className={clsx(
          'items-center justify-center gap-1 rounded-tile border border-dashed border-primary bg-tint',
          hint ? 'min-h-36 px-6 py-4' : 'aspect-square px-1',
        )}
      >
        <View className="h-7 justify-center">
          {isLoading ? <Spinner /> : <Icon icon={icon} size={hint ? 28 : 22} color="primary" />}
        </View>
        <Text variant={hint ? 'row' : 'micro'} weight="semibold" color="primary" align="center">
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" color="muted" align="center">
            {hint}
          </Text>
        ) : null}
      </View>
    </PressableScale>
  );
}
