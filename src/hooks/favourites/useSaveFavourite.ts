import { mutationOptions, useMutation } from '@tanstack/react-query';

import { updateCachedListing } from '@/lib/listing/listingCache';
import { type FavouriteChange, saveFavourite } from '@/services/favourites';

import { refreshFavouritesIfMissing } from './useFavourites';

interface PendingChanges {
  changeCount: number;
  /** The last value that the server confirmed. */
  isFavourite: boolean;
}

const pendingChangesByListingId = new Map<string, PendingChanges>();

function cacheFavourite({ listingId, isFavourite }: FavouriteChange): void {
  updateCachedListing(listingId, (listing) =>
    listing.isFavourite === isFavourite
      ? listing
      : { ...listing, isFavourite, likeCount: listing.likeCount + (isFavourite ? 1 : -1) },
  );
}

const favouriteMutationOptions = mutationOptions({
  mutationFn: saveFavourite,
  // Mutations of one scope run in sequence, so the last tap is the last write.
  scope: { id: 'favourites' },
  onMutate: (change: FavouriteChange): PendingChanges => {
    const pending = pendingChangesByListingId.get(change.listingId) ?? {
      changeCount: 0,
      isFavourite: !change.isFavourite,
    };
    pending.changeCount += 1;
    pendingChangesByListingId.set(change.listingId, pending);
    cacheFavourite(change);
    return pending;
  },
  onSuccess: (_data, { listingId, isFavourite }, pending) => {
    pending.isFavourite = isFavourite;
    if (isFavourite) refreshFavouritesIfMissing(listingId);
  },
  onSettled: (_data, _error, { listingId }, pending) => {
    if (!pending) return;
    pending.changeCount -= 1;
    if (pending.changeCount > 0) return;
    pendingChangesByListingId.delete(listingId);
    cacheFavourite({ listingId, isFavourite: pending.isFavourite });
  },
});

/** Shows a change on every screen at once, saves it, and rolls it back if that fails. */
export function useSaveFavourite(): (change: FavouriteChange) => void {
  return useMutation(favouriteMutationOptions).mutate;
}
