import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { LISTING_TYPE_ICONS, LISTING_TYPES } from '@/constants/listing';
import { useListingField } from '@/hooks/listing-form/useListingField';

export function TypeTiles() {
  const { t } = useTranslation();
  const { value, onChange, error } = useListingField('type');

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('listing.fields.type')}
        className="flex-row flex-wrap gap-2"
      >
        {LISTING_TYPES.map((type) => {
          const isSelected = type === value;
          return (
            <PressableScale
              key={type}
              role="radio"
              aria-label={t(`listing.type.${type}`)}
              aria-checked={isSelected}
              className="grow basis-[30%]"
              onPress={() => onChange(type)}
            >
              <View
                className={clsx(
                  'items-center gap-1 rounded-tile border px-1 pb-2 pt-3',
                  isSelected ? 'border-primary bg-tint' : 'border-field bg-field',
                )}
              >
                <Icon
                  icon={LISTING_TYPE_ICONS[type]}
                  size={24}
                  color={isSelected ? 'primary' : 'muted'}
                />
                <Text
                  variant="chip"
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'primary' : 'foreground'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {t(`listing.type.${type}`)}
                </Text>
              </View>
            </PressableScale>
          );
        })}
      </View>
      <FieldError message={error} />
    </>
  );
}
