import type { Listing, ListingSummary, Media } from '@/types/api';

export function getListingPhotos(listing: Pick<Listing, 'media'>): Media[] {
  return listing.media.filter((media) => media.kind === 'photo' && media.state === 'ready');
}

export function getListingVideo(listing: Pick<Listing, 'media'>): Media | undefined {
  return listing.media.find((media) => media.kind === 'video' && media.state === 'ready');
}

export function getListingCover(
  listing: Listing | ListingSummary,
): Pick<Media, 'thumbUrl' | 'blurhash'> | null {
  return 'media' in listing ? (getListingPhotos(listing)[0] ?? null) : listing.cover;
}
