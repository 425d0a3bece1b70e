import { clsx } from 'clsx';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';

import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

export function CountBadge({ count, className }: { count: number; className?: string }) {
  const { formatNumber } = useFormatters();
  if (count === 0) return null;

  return (
    <View
      className={clsx(
        'min-h-[18px] min-w-[18px] justify-center rounded-full bg-gold px-1',
        className,
      )}
    >
      <Text variant="micro" weight="bold" color="navy" align="center" numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${formatNumber(MAX_SHOWN_COUNT)}+` : formatNumber(count)}
      </Text>
    </View>
  );
}
