import { clsx } from 'clsx';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { OPEN_ENDED_BEDROOM_COUNT } from '@/lib/search/listingFilter';
import type { SearchFormValues } from '@/lib/search/searchForm';

const BEDROOM_COUNTS = [null, 1, 2, 3, 4, OPEN_ENDED_BEDROOM_COUNT];

export function BedroomsField() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { field } = useController<SearchFormValues, 'bedrooms'>({ name: 'bedrooms' });
  const title = t('listing.fields.bedrooms');

  function getLabel(count: number | null): string {
    if (count === null) return t('search.anyBedrooms');
    if (count === OPEN_ENDED_BEDROOM_COUNT) return t('search.atLeast', { value: count });
    return formatNumber(count);
  }

  return (
    <Card title={title}>
      <View role="radiogroup" aria-label={title} className="-mx-1 flex-row">
        {BEDROOM_COUNTS.map((count) => {
          const isSelected = count === field.value;
          return (
            <PressableScale
              key={count}
              role="radio"
              aria-label={getLabel(count)}
              aria-checked={isSelected}
              className="flex-1 px-1"
              onPress={() => field.onChange(count)}
            >
              <View
                className={clsx(
                  'min-h-12 justify-center rounded-xl border',
                  isSelected ? 'border-primary bg-tint' : 'border-border bg-card',
                )}
              >
                <Text
                  align="center"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'primary' : 'foreground'}
                >
                  {getLabel(count)}
                </Text>
              </View>
            </PressableScale>
          );
        })}
      </View>
    </Card>
  );
}
