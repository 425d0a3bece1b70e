import { clsx } from 'clsx';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import { getListingCover } from '@/lib/listing/listingMedia';
import type { Listing, ListingSummary } from '@/types/api';

interface ListingSummaryRowProps {
  listing: Listing | ListingSummary;
  className?: string;
}

/** Names the listing that a screen is about, and opens it while it is active. */
export function ListingSummaryRow({ listing, className }: ListingSummaryRowProps) {
  const { t } = useTranslation();
  const { formatListingPrice, formatListingTitle } = useListingFormatters();
  const cover = getListingCover(listing);
  const title = formatListingTitle(listing);
  const isActive = listing.status === 'active';

  return (
    <Pressable
      role="link"
      aria-label={title}
      disabled={!isActive}
      className={clsx('flex-row items-center gap-3 active:opacity-70', className)}
      onPress={() => router.navigate(`/listings/${listing.id}`)}
    >
      <Photo url={cover?.thumbUrl} blurhash={cover?.blurhash} className="size-14 rounded-xl" />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={1}>
          {title}
        </Text>
        {isActive ? (
          <Text weight="bold" color="primary" numberOfLines={1}>
            {formatListingPrice(listing)}
          </Text>
        ) : (
          <Text variant="chip" color="muted">
            {t(
              listing.status === 'removed'
                ? 'listing.noLongerAvailable'
                : 'listing.temporarilyUnavailable',
            )}
          </Text>
        )}
      </View>
      {isActive && <Icon icon={ChevronRight} size={18} color="muted" isDirectional />}
    </Pressable>
  );
}
