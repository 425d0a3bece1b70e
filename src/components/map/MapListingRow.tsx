import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FavouriteButton } from '@/components/listing/FavouriteButton';
import { ListingFacts } from '@/components/listing/ListingFacts';
import { ListingPrice } from '@/components/listing/ListingPrice';
import { Badge } from '@/components/ui/Badge';
import { Photo } from '@/components/ui/Photo';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import { getListingCover } from '@/lib/listing/listingMedia';
import type { Listing } from '@/types/api';

export type MapListing = Listing & { distanceKm?: number };

export const MapListingRow = memo(function MapListingRow({ listing }: { listing: MapListing }) {
  const { t } = useTranslation();
  const { localizeDigits } = useFormatters();
  const { formatListingLocation, formatListingPrice, formatListingTitle, formatShortTitle } =
    useListingFormatters();
  const cover = getListingCover(listing);
  const title = formatListingTitle(listing);
  const distance = listing.distanceKm?.toFixed(1);
  const distanceLabel = distance && t('map.distance', { distance: localizeDigits(distance) });

  return (
    <View>
      <Pressable
        role="link"
        aria-label={[title, formatListingPrice(listing), distanceLabel].filter(Boolean).join(', ')}
        className="flex-row gap-3 px-4 py-2 active:opacity-70"
        onPress={() => router.navigate(`/listings/${listing.id}`)}
      >
        <View>
          <Photo
            url={cover?.thumbUrl}
            blurhash={cover?.blurhash}
            className="min-h-[104px] w-[104px] grow rounded-tile"
          />
          {distanceLabel ? (
            <Badge
              tone="overlay"
              icon={Navigation}
              label={distanceLabel}
              className="absolute bottom-1.5 start-1.5"
            />
          ) : null}
        </View>
        <View className="flex-1 justify-between py-0.5">
          <View className="pe-8">
            <ListingPrice listing={listing} variant="section" />
          </View>
          <Text weight="semibold" numberOfLines={1}>
            {formatShortTitle(listing)}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {formatListingLocation(listing)}
          </Text>
          <ListingFacts isCompact listing={listing} />
        </View>
      </Pressable>
      <View className="absolute end-2 top-0.5">
        <FavouriteButton listing={listing} variant="plain" />
      </View>
    </View>
  );
});

export function MapListingRowSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Skeleton repeatCount={rowCount}>
      <View className="flex-row gap-3 px-4 py-2">
        <SkeletonBlock className="size-[104px] rounded-tile" />
        <View className="flex-1 justify-between py-1.5">
          <SkeletonBlock className="h-5 w-1/2 rounded-md" />
          <SkeletonBlock className="h-4 w-4/5 rounded-md" />
          <SkeletonBlock className="h-3 w-2/5 rounded-md" />
          <SkeletonBlock className="h-4 w-2/3 rounded-md" />
        </View>
      </View>
    </Skeleton>
  );
}
