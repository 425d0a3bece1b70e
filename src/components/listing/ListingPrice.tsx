import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ThemeColor } from '@/constants/theme';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import type { Listing } from '@/types/api';

interface ListingPriceProps {
  listing: Pick<Listing, 'priceSar' | 'rentPeriod'>;
  variant?: 'display' | 'price' | 'section';
  periodColor?: ThemeColor;
}

export function ListingPrice({
  listing,
  variant = 'price',
  periodColor = 'muted',
}: ListingPriceProps) {
  const { t } = useTranslation();
  const { formatPrice } = useListingFormatters();

  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
      <Text variant={variant}>{formatPrice(listing.priceSar)}</Text>
      {listing.rentPeriod && (
        <Text weight="medium" color={periodColor}>
          {t(`listing.rentPeriod.${listing.rentPeriod}`)}
        </Text>
      )}
    </View>
  );
}
