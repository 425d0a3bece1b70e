import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useListing } from '@/hooks/listing/useListing';
import { useShareListing } from '@/hooks/listing/useShareListing';

/** Renders nothing while other people cannot open the listing. */
export function ShareListingButton({ listingId }: { listingId: string }) {
  const { t } = useTranslation();
  const { data: listing } = useListing(listingId);
  const shareListing = useShareListing();
  if (listing?.status !== 'active') return null;

  return (
    <Button
      variant="gold"
      size="small"
      icon={Share2}
      label={t('listing.actions.share')}
      className="me-1"
      onPress={() => shareListing(listing)}
    />
  );
}
