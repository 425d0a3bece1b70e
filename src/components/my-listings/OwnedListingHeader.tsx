import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import { getListingCover } from '@/lib/listing/listingMedia';
import type { Listing } from '@/types/api';

const STATUS_TONES: Record<Listing['status'], Tone> = {
  draft: 'neutral',
  processing: 'primary',
  active: 'success',
  paused: 'warning',
  removed: 'danger',
};

export function OwnedListingHeader({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const { formatListingPrice, formatListingTitle } = useListingFormatters();
  const title = formatListingTitle(listing);
  const price = formatListingPrice(listing);
  const statusLabel = t(`listing.status.${listing.status}`);
  const cover = getListingCover(listing);

  return (
    <Pressable
      role="link"
      aria-label={`${title}, ${price}, ${statusLabel}`}
      className="flex-row items-center gap-3 active:opacity-70"
      onPress={() => router.navigate(`/listings/${listing.id}`)}
    >
      <Photo url={cover?.thumbUrl} blurhash={cover?.blurhash} className="size-24 rounded-tile" />
      <View className="flex-1 gap-0.5">
        <View className="mb-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Badge tone={STATUS_TONES[listing.status]} label={statusLabel} />
          <Text variant="caption" color="muted">
            {formatTimeAgo(listing.createdAt)}
          </Text>
        </View>
        <Text variant="row" weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text weight="bold" color="primary">
          {price}
        </Text>
      </View>
    </Pressable>
  );
}
