import { useLocalSearchParams } from 'expo-router';

import { DetailsHeader } from '@/components/details/DetailsHeader';
import { FullScreenGallery } from '@/components/details/FullScreenGallery';
import { UnavailableListingState } from '@/components/details/UnavailableListingState';
import { QueryView } from '@/components/ui/QueryView';
import { Spinner } from '@/components/ui/Spinner';
import { ThemeView } from '@/components/ui/ThemeView';
import { useListing } from '@/hooks/listing/useListing';

export default function GalleryScreen() {
  const { id, mediaId } = useLocalSearchParams<{ id: string; mediaId?: string }>();
  const query = useListing(id);

  return (
    <ThemeView colorScheme="dark" className="flex-1 bg-black">
      <DetailsHeader isOverMedia />
      <QueryView
        query={query}
        skeleton={<Spinner className="flex-1" />}
        notFoundState={<UnavailableListingState />}
      >
        {(listing) => <FullScreenGallery listing={listing} initialMediaId={mediaId} />}
      </QueryView>
    </ThemeView>
  );
}
