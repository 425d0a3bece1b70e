import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { ListingFacts } from '@/components/listing/ListingFacts';
import { ListingPrice } from '@/components/listing/ListingPrice';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { LISTING_TYPE_ICONS } from '@/constants/listing';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import { isolateText } from '@/lib/textDirection';
import type { Listing } from '@/types/api';

import { MIN_REGULAR_WIDTH } from './feedLayout';

interface FeedCardInfoProps {
  listing: Listing;
  /** The preview of a draft has no Details to open. */
  isPreview?: boolean;
}

export const FeedCardInfo = memo(function FeedCardInfo({ listing, isPreview }: FeedCardInfoProps) {
  const { t } = useTranslation();
  const { formatListingLocation } = useListingFormatters();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;

  return (
    <View pointerEvents={isPreview ? 'none' : 'box-none'} className="flex-1 items-start gap-1">
      {/* Screen readers read each line, and have the Details button. */}
      <Pressable
        accessible={false}
        disabled={isPreview}
        // On Android, a view without a background also passes its taps to the gestures below.
        className="max-w-full gap-1 bg-white/0 active:opacity-70"
        onPress={() => router.navigate(`/listings/${listing.id}`)}
      >
        <View className="flex-row gap-1.5">
          <Badge tone="gold" label={t(`listing.purpose.${listing.purpose}`)} />
          <Badge
            tone="overlay"
            icon={LISTING_TYPE_ICONS[listing.type]}
            label={t(`listing.type.${listing.type}`)}
          />
        </View>
        <ListingPrice
          listing={listing}
          variant={isNarrow ? 'price' : 'display'}
          periodColor="foreground"
        />
        <ListingFacts isCompact={isNarrow} listing={listing} iconColor="gold" />
        <View className="flex-row items-center gap-1.5">
          <Icon icon={MapPin} size={16} color="gold" />
          <Text weight="medium" numberOfLines={isNarrow ? 1 : 2} className="shrink">
            {formatListingLocation(listing)}
          </Text>
        </View>
      </Pressable>
      {listing.adLicenseNumber ? (
        <Text variant="caption" color="on-navy-muted" className="pointer-events-none">
          {t('feed.adLicense', { licenseNumber: isolateText(listing.adLicenseNumber) })}
        </Text>
      ) : null}
    </View>
  );
});
