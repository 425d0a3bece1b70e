import type { Listing, MediaKind } from '@/types/api';

import { type ListingFields, listingFormSchema, type ListingFormValues } from './schema';

/** The version of a published listing from which an edit started. */
export interface EditBaseline extends Pick<Listing, 'media' | 'updatedAt'> {
  values: ListingFormValues;
}

export const EMPTY_FORM_VALUES: ListingFormValues = {
  type: null,
  purpose: 'sale',
  rentPeriod: 'yearly',
  priceSar: '',
  areaM2: '',
  bedrooms: null,
  bathrooms: null,
  description: '',
  photoIds: [],
  videoId: null,
  pin: null,
  cityId: null,
  districtId: null,
  showPhone: false,
  adLicenseNumber: '',
};

export function buildEditBaseline(
  listing: Listing,
  formatNumber: (value: number) => string,
): EditBaseline {
  const getIds = (kind: MediaKind): string[] =>
    listing.media.filter((media) => media.kind === kind).map((media) => media.id);

  const values: ListingFormValues = {
    type: listing.type,
    purpose: listing.purpose,
    rentPeriod: listing.rentPeriod ?? EMPTY_FORM_VALUES.rentPeriod,
    priceSar: formatNumber(listing.priceSar),
    areaM2: formatNumber(listing.areaM2),
    bedrooms: listing.bedrooms,
    bathrooms: listing.bathrooms,
    description: listing.description,
    photoIds: getIds('photo'),
    videoId: getIds('video')[0] ?? null,
    pin: { lat: listing.lat, lng: listing.lng, isUncovered: false },
    cityId: listing.cityId,
    districtId: listing.districtId,
    showPhone: listing.showPhone,
    adLicenseNumber: listing.adLicenseNumber ?? '',
  };
  return { values, media: listing.media, updatedAt: listing.updatedAt };
}

/** The entries of `current` that differ from those of `previous`. */
export function getChangedEntries<Entries extends object>(
  previous: Partial<Entries>,
  current: Entries,
): Partial<Entries> {
  const changes: Partial<Entries> = {};
  for (const key in current) {
    if (JSON.stringify(current[key]) !== JSON.stringify(previous[key])) changes[key] = current[key];
  }
  return changes;
}

export function getChangedFields(
  baseline: EditBaseline,
  fields: ListingFields,
): Partial<ListingFields> {
  return getChangedEntries(listingFormSchema.safeParse(baseline.values).data ?? {}, fields);
}
