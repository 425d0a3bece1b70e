import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { LISTING_LIMITS } from '@/constants/listingLimits';
import { useListingField } from '@/hooks/listing-form/useListingField';
import { useFormatters } from '@/hooks/useFormatters';

interface RoomStepperProps {
  name: 'bedrooms' | 'bathrooms';
  icon: LucideIcon;
  isOptional?: boolean;
}

/** Below one, bedrooms become a studio and bathrooms become unanswered. */
export function RoomStepper({ name, icon, isOptional }: RoomStepperProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { value, onChange, error } = useListingField(name);
  const label = t(`listing.fields.${name}`);
  const lowestValue = name === 'bedrooms' ? 0 : null;
  const count = value ?? 0;
  const isStudio = name === 'bedrooms' && value === 0;
  const countText = value === null ? t('listingForm.details.unanswered') : formatNumber(value);

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-end gap-y-1">
        <View className="grow flex-row items-center gap-2">
          <Icon icon={icon} color="muted" />
          <View className="shrink">
            <Text variant="row">{label}</Text>
            {(isStudio || isOptional) && (
              <Text variant="caption" color="muted">
                {isStudio ? t('listing.bedrooms', { count }) : t('common.optional')}
              </Text>
            )}
          </View>
        </View>
        <View className="flex-row items-center">
          <IconButton
            variant="tint"
            icon={Minus}
            label={t('listingForm.details.decrease', { label })}
            disabled={value === lowestValue}
            onPress={() => onChange(count > 1 ? count - 1 : lowestValue)}
          />
          <Text
            aria-live="polite"
            variant="section"
            align="center"
            color={value === null ? 'muted' : 'foreground'}
            className="min-w-10"
          >
            {countText}
          </Text>
          <IconButton
            variant="tint"
            icon={Plus}
            label={t('listingForm.details.increase', { label })}
            disabled={count >= LISTING_LIMITS.maxRoomCount}
            onPress={() => onChange(count + 1)}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
