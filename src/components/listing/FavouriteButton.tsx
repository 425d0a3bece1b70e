import Heart from 'lucide-react-native/icons/heart';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { useFavourite } from '@/hooks/favourites/useFavourite';
import { useIsListingOwner } from '@/hooks/listing/useIsListingOwner';
import type { Listing } from '@/types/api';

const PEAK_SCALE = 1.35;

interface FavouriteButtonProps extends Pick<IconButtonProps, 'variant'> {
  listing: Pick<Listing, 'id' | 'ownerId' | 'isFavourite'>;
  onUnfavourite?: () => void;
}

/** The heart. An owner sees none on their own listing. */
export function FavouriteButton({
  listing,
  variant = 'floating',
  onUnfavourite,
}: FavouriteButtonProps) {
  const { t } = useTranslation();
  const isOwner = useIsListingOwner(listing);
  const { isFavourite, toggleFavourite } = useFavourite(listing, onUnfavourite);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const previousListing = useRef(listing);

  useEffect(() => {
    const previous = previousListing.current;
    previousListing.current = listing;
    // A recycled list cell receives another listing, which is not a change to animate.
    if (previous.id !== listing.id || previous.isFavourite || !listing.isFavourite) return;
    scale.set(withSequence(withTiming(PEAK_SCALE, { duration: 110 }), withSpring(1)));
  }, [listing, scale]);

  if (isOwner) return null;

  return (
    <Animated.View style={animatedStyle}>
      <IconButton
        icon={Heart}
        label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
        variant={variant}
        color={isFavourite ? 'heart' : undefined}
        isFilled={isFavourite}
        onPress={toggleFavourite}
      />
    </Animated.View>
  );
}
