import { clsx } from 'clsx';
import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import { getListingPhotos, getListingVideo } from '@/lib/listing/listingMedia';
import type { Listing } from '@/types/api';

import { FavouriteButton } from './FavouriteButton';
import { ListingFacts } from './ListingFacts';
import { ListingPrice } from './ListingPrice';
import { SelectionMark } from './SelectionMark';

interface ListingCardProps {
  listing: Listing;
  /** Makes the card a checkbox instead of a link. */
  selection?: { isSelected: boolean; onToggle: () => void };
  onUnfavourite?: () => void;
}

export function ListingCard({ listing, selection, onUnfavourite }: ListingCardProps) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatTimeAgo } = useFormatters();
  const { formatListingLocation, formatListingPrice, formatListingTitle } = useListingFormatters();
  const photos = getListingPhotos(listing);
  const [cover] = photos;
  const video = getListingVideo(listing);
  const title = formatListingTitle(listing);

  return (
    <View
      className={clsx(
        'overflow-hidden rounded-2xl border',
        selection?.isSelected ? 'border-primary bg-tint' : 'border-border bg-card',
      )}
    >
      <Pressable
        role={selection ? 'checkbox' : 'link'}
        aria-checked={selection?.isSelected}
        aria-label={`${title}, ${formatListingPrice(listing)}`}
        className="active:opacity-80"
        onPress={selection?.onToggle ?? (() => router.navigate(`/listings/${listing.id}`))}
      >
        <View>
          <Photo url={cover?.thumbUrl} blurhash={cover?.blurhash} className="h-[200px]" />
          <View className="absolute start-3 top-3 flex-row gap-1.5">
            <Badge tone="gold" label={t(`listing.purpose.${listing.purpose}`)} />
            <Badge tone="overlay" label={t(`listing.type.${listing.type}`)} />
          </View>
          {selection && <SelectionMark isSelected={selection.isSelected} />}
          <View className="absolute bottom-3 end-3 flex-row gap-1.5">
            {photos.length > 1 && (
              <Badge tone="overlay" icon={Images} label={formatNumber(photos.length)} />
            )}
            {video && (
              <Badge tone="overlay" icon={Play} label={formatDuration(video.durationS ?? 0)} />
            )}
          </View>
        </View>
        <View className="gap-1 px-4 py-3">
          <ListingPrice listing={listing} />
          <Text variant="row" weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <View className="flex-row items-center gap-1">
            <Icon icon={MapPin} size={14} color="muted" />
            <Text
              variant="chip"
              weight="regular"
              color="muted"
              numberOfLines={1}
              className="flex-1"
            >
              {formatListingLocation(listing)}
            </Text>
            <Text variant="caption" color="muted" className="ms-2">
              {formatTimeAgo(listing.activatedAt ?? listing.createdAt)}
            </Text>
          </View>
          <View className="mt-2 border-t border-border pt-3">
            <ListingFacts listing={listing} />
          </View>
        </View>
      </Pressable>
      {!selection && (
        <View className="absolute end-3 top-3">
          <FavouriteButton listing={listing} onUnfavourite={onUnfavourite} />
        </View>
      )}
    </View>
  );
}
