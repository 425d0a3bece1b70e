import { View } from 'react-native';

import { useMediaItems } from '@/hooks/listing-form/useMediaItems';
import { useRemoveListingMedia } from '@/hooks/listing-form/useRemoveListingMedia';
import type { Listing } from '@/types/api';

import { FailedUploads } from './media/FailedUploads';
import { UploadSummary } from './media/UploadSummary';

/** The progress and failures of a published listing's media, until all of it is ready. */
export function ListingUploadStatus({ listing }: { listing: Listing }) {
  // The check precedes the hooks, so that a chunk re-renders only the cards that have uploads.
  const isReady = listing.media.every((media) => media.state === 'ready');
  return isReady ? null : <PendingMedia listing={listing} />;
}

function PendingMedia({ listing }: { listing: Listing }) {
  const mediaIds = listing.media.map((media) => media.id);
  const items = useMediaItems(mediaIds, listing.media);
  const removeMedia = useRemoveListingMedia(listing);

  return (
    <View className="gap-3">
      <UploadSummary items={items} />
      <FailedUploads items={items} onRemove={removeMedia} />
    </View>
  );
}
