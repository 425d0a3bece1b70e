import { useTranslation } from 'react-i18next';

import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import { parseIntegerInput } from '@/lib/numberInput';
import type { Draft } from '@/store/useDraftStore';

interface DraftSummary {
  title: string;
  price: string | null;
  savedAt: string;
}

/** Describes a draft by whichever fields it has so far. */
export function useDraftSummary({ values, savedAt }: Draft): DraftSummary {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const { formatListingPrice } = useListingFormatters();
  const priceSar = parseIntegerInput(values.priceSar).value;
  const rentPeriod = values.purpose === 'rent' ? values.rentPeriod : null;

  return {
    title: values.type
      ? t('listingForm.draft.title', {
          type: t(`listing.type.${values.type}`),
          purpose: t(`listing.purpose.${values.purpose}`),
        })
      : t('listingForm.draft.untitled'),
    price: priceSar ? formatListingPrice({ priceSar, rentPeriod }) : null,
    savedAt: t('listingForm.draft.savedAt', { timeAgo: formatTimeAgo(savedAt) }),
  };
}
