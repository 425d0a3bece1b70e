import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export interface ComparisonCell {
  /** Null for a field that the listing's type does not have. */
  value: string | null;
  caption?: string | null;
  isLowest?: boolean;
}

interface ComparisonRowProps {
  icon: LucideIcon;
  label: string;
  cells: ComparisonCell[];
}

/** The label sits above its values, which leaves a narrow phone room for three columns. */
export function ComparisonRow({ icon, label, cells }: ComparisonRowProps) {
  const { t } = useTranslation();
  if (cells.every(({ value }) => value === null)) return null;

  return (
    <View>
      <View className="min-h-8 flex-row items-center gap-1.5 px-4">
        <Icon icon={icon} size={14} color="muted" />
        <Text role="heading" variant="caption" weight="semibold" color="muted">
          {label}
        </Text>
      </View>
      <View className="flex-row gap-px border-y border-border bg-border">
        {cells.map(({ value, caption, isLowest }, index) => (
          <View
            key={index}
            accessible
            className={clsx(
              'flex-1 items-center px-0.5 py-3',
              isLowest ? 'bg-success-tint' : 'bg-card',
            )}
          >
            {value === null ? (
              <Text aria-label={t('favourites.compare.notApplicable')} color="muted">
                —
              </Text>
            ) : (
              <Text weight="bold" align="center" color={isLowest ? 'success' : 'foreground'}>
                {value}
              </Text>
            )}
            {caption ? (
              <Text variant="caption" color="muted" align="center">
                {caption}
              </Text>
            ) : null}
            {isLowest && (
              <Badge tone="success" icon={TrendingDown} label={t('favourites.compare.lowest')} />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
