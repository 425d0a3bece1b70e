import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Photo } from '@/components/ui/Photo';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import { getListingCover } from '@/lib/listing/listingMedia';
import type { Listing } from '@/types/api';

export function ComparisonColumnHeader({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { formatListingTitle } = useListingFormatters();
  const cover = getListingCover(listing);

  return (
    <PressableScale
      role="link"
      aria-label={formatListingTitle(listing)}
      className="flex-1"
      onPress={() => router.navigate(`/listings/${listing.id}`)}
    >
      <View className="gap-1.5">
        <View className="mx-1.5">
          <Photo url={cover?.thumbUrl} blurhash={cover?.blurhash} className="h-28 rounded-tile" />
          <Badge
            tone="gold"
            label={t(`listing.purpose.${listing.purpose}`)}
            className="absolute start-1.5 top-1.5"
          />
        </View>
        <Text weight="bold" align="center" numberOfLines={1} adjustsFontSizeToFit>
          {t(`listing.type.${listing.type}`)}
        </Text>
      </View>
    </PressableScale>
  );
}
