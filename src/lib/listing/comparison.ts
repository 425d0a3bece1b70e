import type { Listing } from '@/types/api';

export const MIN_COMPARED_LISTINGS = 2;
export const MAX_COMPARED_LISTINGS = 3;
const MONTHS_PER_YEAR = 12;
/** Below this, the fraction tells prices apart: farmland costs a few riyals for each m². */
const MIN_ROUNDED_PRICE_SAR = 100;

/** Rent is per year, so that monthly and yearly listings are comparable. */
export function getComparablePrice({ priceSar, rentPeriod }: Listing): number {
  return priceSar * (rentPeriod === 'monthly' ? MONTHS_PER_YEAR : 1);
}

function getComparablePricePerM2(listing: Listing): number {
  return getComparablePrice(listing) / listing.areaM2;
}

export function getRoundedPricePerM2(listing: Listing): number {
  const price = getComparablePricePerM2(listing);
  return price < MIN_ROUNDED_PRICE_SAR ? price : Math.round(price);
}

/** Ranks `listing` among those of its own purpose. Where all of them are equal, none is lowest. */
export function hasLowestPricePerM2(listing: Listing, listings: Listing[]): boolean {
  const prices = listings
    .filter(({ purpose }) => purpose === listing.purpose)
    .map(getComparablePricePerM2);
  const price = getComparablePricePerM2(listing);
  return price === Math.min(...prices) && price < Math.max(...prices);
}
