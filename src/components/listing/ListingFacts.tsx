import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { LISTING_FIELD_ICONS } from '@/constants/listing';
import type { ThemeColor } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Listing } from '@/types/api';

interface ListingFactsProps {
  listing: Pick<Listing, 'areaM2' | 'bedrooms' | 'bathrooms'>;
  iconColor?: ThemeColor;
  /** Shows room counts without their nouns, for a narrow row. */
  isCompact?: boolean;
}

export function ListingFacts({
  listing: { areaM2, bedrooms, bathrooms },
  iconColor = 'primary',
  isCompact,
}: ListingFactsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  const renderFact = (name: keyof typeof LISTING_FIELD_ICONS, label: string, roomCount = 0) => (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={LISTING_FIELD_ICONS[name]} size={16} color={iconColor} />
      <Text aria-label={label} weight="medium">
        {isCompact && roomCount > 0 ? formatNumber(roomCount) : label}
      </Text>
    </View>
  );

  return (
    <View className="flex-row flex-wrap items-center gap-x-4">
      {renderFact('area', t('listing.area', { value: areaM2 }))}
      {bedrooms !== null &&
        renderFact('bedrooms', t('listing.bedrooms', { count: bedrooms }), bedrooms)}
      {bathrooms !== null &&
        renderFact('bathrooms', t('listing.bathrooms', { count: bathrooms }), bathrooms)}
    </View>
  );
}
