import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MiniMap } from '@/components/map/MiniMap';
import { Button } from '@/components/ui/Button';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import { openInMaps } from '@/lib/externalApps';
import type { Listing } from '@/types/api';

interface ListingLocationProps {
  listing: Listing;
  isMapEnabled: boolean;
}

export function ListingLocation({ listing, isMapEnabled }: ListingLocationProps) {
  const { t } = useTranslation();
  const { formatListingTitle } = useListingFormatters();
  const openLocation = (): void => void openInMaps(listing, formatListingTitle(listing));

  return (
    <>
      <View className="h-44 overflow-hidden rounded-tile border border-border bg-field">
        {isMapEnabled && <MiniMap listing={listing} onPress={openLocation} />}
      </View>
      <Button
        variant="secondary"
        size="medium"
        icon={Navigation}
        label={t('listing.actions.openInMaps')}
        onPress={openLocation}
      />
    </>
  );
}
