import { useTranslation } from 'react-i18next';

import { DetailTable } from '@/components/ui/DetailTable';
import { LISTING_FIELD_NAMES, useListingFieldTexts } from '@/hooks/listing/useListingFieldTexts';
import { useFormatters } from '@/hooks/useFormatters';
import type { Listing } from '@/types/api';

export function ListingFieldTable({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const fieldTexts = useListingFieldTexts(listing);

  return (
    <DetailTable
      rows={[
        ...LISTING_FIELD_NAMES.map((name) => ({
          label: t(`listing.fields.${name}`),
          value: fieldTexts[name],
        })),
        {
          label: t('details.fields.published'),
          value: listing.activatedAt && formatDate(listing.activatedAt),
        },
        { label: t('details.fields.updated'), value: formatDate(listing.updatedAt) },
        { label: t('details.fields.views'), value: formatNumber(listing.viewCount) },
        { label: t('details.fields.likes'), value: formatNumber(listing.likeCount) },
      ]}
    />
  );
}
