import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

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

export const FeedCardInfo = memo(function FeedCardInfo({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { formatListingLocation } = useListingFormatters();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;

  return (
    <View className="pointer-events-none flex-1 gap-1">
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
      <ListingFacts listing={listing} iconColor="gold" />
      <View className="flex-row items-center gap-1.5">
        <Icon icon={MapPin} size={16} color="gold" />
        <Text weight="medium" numberOfLines={isNarrow ? 1 : 2} className="shrink">
          {formatListingLocation(listing)}
        </Text>
      </View>
      {listing.adLicenseNumber ? (
        <Text variant="caption" color="on-navy-muted">
          {t('feed.adLicense', { licenseNumber: isolateText(listing.adLicenseNumber) })}
        </Text>
      ) : null}
    </View>
  );
});
