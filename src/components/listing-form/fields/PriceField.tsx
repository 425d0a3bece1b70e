import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import type { ListingFormValues } from '@/lib/listing-form/schema';
import { parseIntegerInput } from '@/lib/numberInput';
import type { Listing } from '@/types/api';

import { IntegerField } from './IntegerField';

/** Repeats the typed price with grouped digits, so that a missing or extra zero stands out. */
export function PriceField({ rentPeriod }: Pick<Listing, 'rentPeriod'>) {
  const { t } = useTranslation();
  const { formatListingPrice } = useListingFormatters();
  const text = useWatch<ListingFormValues, 'priceSar'>({ name: 'priceSar' });
  const priceSar = parseIntegerInput(text).value;
  const price = priceSar ? formatListingPrice({ priceSar, rentPeriod }) : undefined;

  return (
    <IntegerField
      name="priceSar"
      label={t(`listingForm.basics.${rentPeriod ?? 'sale'}Price`)}
      unit={t('listing.units.sar')}
      hint={price && t('listingForm.basics.priceHint', { price })}
    />
  );
}
