import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { LISTING_FIELD_ICONS } from '@/constants/listing';
import { useListingFieldTexts } from '@/hooks/listing/useListingFieldTexts';
import type { Listing } from '@/types/api';

const MAX_TILE_COUNT = 3;
/** By priority: the price per m² replaces the rooms that land and shops lack. */
const FACT_NAMES = ['area', 'bedrooms', 'bathrooms', 'pricePerM2'] as const;

export function FactTiles({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const fieldTexts = useListingFieldTexts(listing);
  const factNames = FACT_NAMES.filter((name) => fieldTexts[name]).slice(0, MAX_TILE_COUNT);

  return (
    <View className="flex-row gap-2">
      {factNames.map((name) => (
        <View key={name} accessible className="flex-1 items-center rounded-tile bg-field px-1 py-3">
          <Icon icon={LISTING_FIELD_ICONS[name]} color="primary" />
          <Text variant="row" weight="bold" align="center" className="mt-1">
            {fieldTexts[name]}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {t(`listing.fields.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
