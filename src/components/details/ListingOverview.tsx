import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListingPrice } from '@/components/listing/ListingPrice';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import type { Listing } from '@/types/api';

import { FactTiles } from './FactTiles';

export function ListingOverview({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const { formatListingLocation, formatListingTitle } = useListingFormatters();
  const { status } = listing;

  return (
    <>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Badge tone="gold" label={t(`listing.purpose.${listing.purpose}`)} />
          {status !== 'active' && <Badge tone="warning" label={t(`listing.status.${status}`)} />}
          <Text variant="caption" color="muted" align="end" className="grow">
            {formatTimeAgo(listing.activatedAt ?? listing.createdAt)}
          </Text>
        </View>
        <ListingPrice listing={listing} variant="display" />
        <Text role="heading" variant="section" weight="semibold">
          {formatListingTitle(listing)}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon icon={MapPin} size={15} color="muted" />
          <Text color="muted" className="shrink">
            {formatListingLocation(listing)}
          </Text>
        </View>
      </View>
      <FactTiles listing={listing} />
    </>
  );
}
