import type { LucideIcon } from 'lucide-react-native';
import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Scaling from 'lucide-react-native/icons/scaling';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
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

  const renderFact = (icon: LucideIcon, label: string, roomCount = 0) => (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} size={16} color={iconColor} />
      <Text weight="medium">{isCompact && roomCount > 0 ? formatNumber(roomCount) : label}</Text>
    </View>
  );

  return (
    <View className="flex-row flex-wrap items-center gap-x-4">
      {renderFact(Scaling, t('listing.area', { value: areaM2 }))}
      {bedrooms !== null &&
        renderFact(BedDouble, t('listing.bedrooms', { count: bedrooms }), bedrooms)}
      {bathrooms !== null &&
        renderFact(Bath, t('listing.bathrooms', { count: bathrooms }), bathrooms)}
    </View>
  );
}
