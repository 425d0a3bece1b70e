import { useTranslation } from 'react-i18next';

import { getComparablePricePerM2 } from '@/lib/comparison';
import type { Listing } from '@/types/api';

import { useFormatters } from './useFormatters';
import { useListingFormatters } from './useListingFormatters';

export const LISTING_FIELD_NAMES = [
  'type',
  'purpose',
  'price',
  'pricePerM2',
  'area',
  'bedrooms',
  'bathrooms',
  'city',
  'district',
  'adLicenseNumber',
] as const;

export type ListingFieldName = (typeof LISTING_FIELD_NAMES)[number];

/** The display text of each field, or null where the field does not apply. */
export function useListingFieldTexts(listing: Listing): Record<ListingFieldName, string | null> {
  const { t } = useTranslation();
  const { formatNumber, getLocalizedName } = useFormatters();
  const { formatListingPrice } = useListingFormatters();
  const formatCount = (count: number | null) => (count === null ? null : formatNumber(count));
  const pricePerM2 = getComparablePricePerM2(listing);

  return {
    type: t(`listing.type.${listing.type}`),
    purpose: t(`listing.purpose.${listing.purpose}`),
    price: formatListingPrice(listing),
    pricePerM2: formatListingPrice({
      priceSar: pricePerM2 < 1 ? pricePerM2 : Math.round(pricePerM2),
      rentPeriod: listing.rentPeriod && 'yearly',
    }),
    area: t('listing.area', { value: listing.areaM2 }),
    bedrooms:
      listing.bedrooms === 0 ? t('listing.bedrooms', { count: 0 }) : formatCount(listing.bedrooms),
    bathrooms: formatCount(listing.bathrooms),
    city: getLocalizedName(listing.city),
    district: getLocalizedName(listing.district),
    adLicenseNumber: listing.adLicenseNumber,
  };
}
