import type { TFunction } from 'i18next';

import type { Formatters } from '@/lib/formatters';
import type { Listing } from '@/types/api';

export interface ListingFormatters {
  /** "SAR 45,000" */
  formatPrice(priceSar: number): string;
  /** "1.25M", to three significant digits. */
  formatCompactPrice(priceSar: number): string;
  /** "SAR 45,000 /year" */
  formatListingPrice(listing: Pick<Listing, 'priceSar' | 'rentPeriod'>): string;
  /** "Villa for sale in Al Narjis" */
  formatListingTitle(listing: Pick<Listing, 'type' | 'purpose' | 'district'>): string;
  /** "Villa for sale" */
  formatShortTitle(listing: Pick<Listing, 'type' | 'purpose'>): string;
  /** "Al Narjis, Riyadh" */
  formatListingLocation(listing: Pick<Listing, 'city' | 'district'>): string;
}

export function createListingFormatters(
  t: TFunction,
  { getLocalizedName }: Formatters,
): ListingFormatters {
  const formatPrice = (priceSar: number): string => t('listing.price', { value: priceSar });

  return {
    formatPrice,
    formatCompactPrice: (priceSar) => {
      const rounded = Number(priceSar.toPrecision(3));
      if (rounded >= 1e9) return t('listing.compactPrice.billions', { value: rounded / 1e9 });
      if (rounded >= 1e6) return t('listing.compactPrice.millions', { value: rounded / 1e6 });
      if (rounded >= 1e3) return t('listing.compactPrice.thousands', { value: rounded / 1e3 });
      return formatPrice(priceSar);
    },
    formatListingPrice: ({ priceSar, rentPeriod }) =>
      rentPeriod
        ? `${formatPrice(priceSar)} ${t(`listing.rentPeriod.${rentPeriod}`)}`
        : formatPrice(priceSar),
    formatListingTitle: ({ type, purpose, district }) =>
      t(`listing.title.${purpose}`, {
        type: t(`listing.type.${type}`),
        district: getLocalizedName(district),
      }),
    formatShortTitle: ({ type, purpose }) =>
      t(`listing.shortTitle.${purpose}`, { type: t(`listing.type.${type}`) }),
    formatListingLocation: ({ city, district }) =>
      t('listing.location', { district: getLocalizedName(district), city: getLocalizedName(city) }),
  };
}
