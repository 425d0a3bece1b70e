import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { i18n } from '@/i18n';
import { requireOnline, requireSignIn } from '@/lib/guards';
import { useAuthStore } from '@/store/useAuthStore';
import { showToast } from '@/store/useToastStore';
import type { Listing } from '@/types/api';

import { useSaveFavourite } from './useSaveFavourite';

interface FavouriteControls {
  isFavourite: boolean;
  toggleFavourite: () => void;
  /** For a double tap, which never unfavourites. */
  addFavourite: () => void;
}

export function useFavourite(
  listing: Pick<Listing, 'id' | 'ownerId' | 'isFavourite'>,
  onUnfavourite?: () => void,
): FavouriteControls {
  const saveFavourite = useSaveFavourite();
  const { isFavourite } = listing;

  function toggleAsUser(): void {
    // Read at call time: a guest who taps the heart may then sign in as the owner.
    if (useAuthStore.getState().user?.id === listing.ownerId) {
      showToast({ message: i18n.t('favourites.ownListing'), tone: 'error' });
      return;
    }
    void impactAsync(ImpactFeedbackStyle.Light);
    saveFavourite({ listingId: listing.id, isFavourite: !isFavourite });
    if (isFavourite) onUnfavourite?.();
  }

  const toggleFavourite = (): void => requireOnline(() => requireSignIn(toggleAsUser));

  return {
    isFavourite,
    toggleFavourite,
    addFavourite: () => {
      if (!isFavourite) toggleFavourite();
    },
  };
}
