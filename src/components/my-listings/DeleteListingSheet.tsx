import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import { useDeleteListing } from '@/hooks/my-listings/useOwnedListingMutations';
import { requireOnline } from '@/lib/guards';
import type { Listing } from '@/types/api';

export function DeleteListingSheet({
  listing,
  onClose,
}: {
  listing: Listing;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { formatListingTitle } = useListingFormatters();
  const deletion = useDeleteListing();

  return (
    <ConfirmSheet
      isOpen
      title={t('myListings.deletion.title')}
      message={t(`myListings.deletion.${listing.purpose}`, { title: formatListingTitle(listing) })}
      confirmLabel={t('myListings.deletion.confirm')}
      isPending={deletion.isPending}
      onConfirm={() => requireOnline(() => deletion.mutate(listing, { onSettled: onClose }))}
      onClose={onClose}
    />
  );
}
