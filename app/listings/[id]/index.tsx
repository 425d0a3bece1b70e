import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { DetailsHeader } from '@/components/details/DetailsHeader';
import { DetailsSkeleton } from '@/components/details/DetailsSkeleton';
import { ListingDetails } from '@/components/details/ListingDetails';
import { UnavailableListingState } from '@/components/details/UnavailableListingState';
import { QueryView } from '@/components/ui/QueryView';
import { useListing } from '@/hooks/listing/useListing';
import { hasErrorStatus } from '@/lib/apiError';

export default function ListingDetailsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  const hasListing = query.data !== undefined && !hasErrorStatus(query.error, 404);

  return (
    <View className="flex-1 bg-page">
      {!hasListing && <DetailsHeader />}
      <QueryView
        query={query}
        skeleton={<DetailsSkeleton />}
        notFoundState={<UnavailableListingState />}
      >
        {(listing) => <ListingDetails listing={listing} />}
      </QueryView>
    </View>
  );
}
