import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Coins from 'lucide-react-native/icons/coins';
import Scaling from 'lucide-react-native/icons/scaling';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useListingFieldTexts } from '@/hooks/listing/useListingFieldTexts';
import type { Listing } from '@/types/api';

const MAX_TILE_COUNT = 3;
/** By priority: the price per m² takes the place of the rooms that land and shops lack. */
const FACTS = [
  { name: 'area', icon: Scaling },
  { name: 'bedrooms', icon: BedDouble },
  { name: 'bathrooms', icon: Bath },
  { name: 'pricePerM2', icon: Coins },
] as const;

export function FactTiles({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const fieldTexts = useListingFieldTexts(listing);
  const facts = FACTS.filter(({ name }) => fieldTexts[name]).slice(0, MAX_TILE_COUNT);

  return (
    <View className="flex-row gap-2">
      {facts.map(({ name, icon }) => (
        <View key={name} accessible className="flex-1 items-center rounded-tile bg-field px-1 py-3">
          <Icon icon={icon} color="primary" />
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
