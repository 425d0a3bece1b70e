import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { LISTING_TYPE_ICONS, LISTING_TYPES } from '@/constants/listing';
import { toggleValue } from '@/lib/search/listingFilter';
import type { SearchFormValues } from '@/lib/search/searchForm';

export function TypeField() {
  const { t } = useTranslation();
  const { value, onChange } = useController<SearchFormValues, 'type'>({ name: 'type' }).field;

  return (
    <Card title={t('listing.fields.type')}>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {LISTING_TYPES.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            icon={LISTING_TYPE_ICONS[type]}
            label={t(`listing.type.${type}`)}
            isSelected={value.includes(type)}
            className="min-w-[30%] grow"
            onPress={() => onChange(toggleValue(value, type))}
          />
        ))}
      </View>
    </Card>
  );
}
