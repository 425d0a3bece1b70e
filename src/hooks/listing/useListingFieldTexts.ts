import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { getRoundedPricePerM2 } from '@/lib/listing/comparison';
import type { Listing } from '@/types/api';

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

type ListingFieldName = (typeof LISTING_FIELD_NAMES)[number];

/** The display text of each field, or null where the field does not apply. */
type ListingFieldTexts = Record<ListingFieldName, string | null>;

export function useFormatListingFields(): (listing: Listing) => ListingFieldTexts {
  const { t } = useTranslation();
  const { formatNumber, getLocalizedName } = useFormatters();
  const { formatListingPrice } = useListingFormatters();
  const formatCount = (count: number | null) => (count === null ? null : formatNumber(count));

  return (listing) => ({
    type: t(`listing.type.${listing.type}`),
    purpose: t(`listing.purpose.${listing.purpose}`),
    price: formatListingPrice(listing),
    pricePerM2: formatListingPrice({
      priceSar: getRoundedPricePerM2(listing),
      rentPeriod: listing.rentPeriod && 'yearly',
    }),
    area: t('listing.area', { value: listing.areaM2 }),
    bedrooms:
      listing.bedrooms === 0 ? t('listing.bedrooms', { count: 0 }) : formatCount(listing.bedrooms),
    bathrooms: formatCount(listing.bathrooms),
    city: getLocalizedName(listing.city),
    district: getLocalizedName(listing.district),
    adLicenseNumber: listing.adLicenseNumber,
  });
}

export function useListingFieldTexts(listing: Listing): ListingFieldTexts {
  return useFormatListingFields()(listing);
}
