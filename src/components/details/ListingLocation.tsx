import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';

import { MiniMap } from '@/components/map/MiniMap';
import { Button } from '@/components/ui/Button';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import { openInMaps } from '@/lib/externalApps';
import type { Listing } from '@/types/api';

export function ListingLocation({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { formatListingTitle } = useListingFormatters();
  const openLocation = (): void => void openInMaps(listing, formatListingTitle(listing));

  return (
    <>
      <MiniMap listing={listing} onPress={openLocation} />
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
