import { BottomSheetView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { useListing } from '@/hooks/listing/useListing';
import { hasErrorStatus } from '@/lib/apiError';

import { ListingGoneNotice } from './ListingGoneNotice';
import { MapListingRow, MapListingRowSkeleton } from './MapListingRow';
import { MapSheet } from './MapSheet';
import { MapSheetError } from './MapSheetError';

export const PIN_CARD_HEIGHT = 152;

export function PinCard({ listingId, onClose }: { listingId: string; onClose: () => void }) {
  const query = useListing(listingId);
  const listing = query.data;

  function renderContent() {
    if (hasErrorStatus(query.error, 404)) return <ListingGoneNotice onClose={onClose} />;
    if (!listing && (query.isError || query.isPaused)) return <MapSheetError query={query} />;
    return (
      <BottomSheetView>
        <View className="pb-2">
          {listing ? <MapListingRow listing={listing} /> : <MapListingRowSkeleton rowCount={1} />}
        </View>
      </BottomSheetView>
    );
  }

  return <MapSheet onClose={onClose}>{renderContent()}</MapSheet>;
}
