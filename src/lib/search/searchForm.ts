import { z } from 'zod';

import { LISTING_TYPES } from '@/constants/listing';
import { parseIntegerInput } from '@/lib/numberInput';

import { type ListingFilter, normalizeFilter } from './listingFilter';

const rangeBoundSchema = z.string().transform((text, context) => {
  const { value, error } = parseIntegerInput(text);
  if (error) context.addIssue({ code: 'custom', message: error });
  return value ?? undefined;
});

/** Turns the form's values into a filter. React Hook Form needs null for a field without a value. */
export const searchFormSchema = z
  .object({
    purpose: z.enum(['sale', 'rent']).nullable(),
    cityId: z.string().nullable(),
    districtId: z.array(z.string()),
    type: z.array(z.enum(LISTING_TYPES)),
    priceMin: rangeBoundSchema,
    priceMax: rangeBoundSchema,
    areaMin: rangeBoundSchema,
    areaMax: rangeBoundSchema,
    bedrooms: z.number().nullable(),
  })
  .transform((values) =>
    normalizeFilter({
      ...values,
      purpose: values.purpose ?? undefined,
      cityId: values.cityId ?? undefined,
      bedrooms: values.bedrooms ?? undefined,
    }),
  );

export type SearchFormValues = z.input<typeof searchFormSchema>;

export function createSearchFormValues(
  filter: ListingFilter,
  formatNumber: (value: number) => string,
): SearchFormValues {
  const formatBound = (value?: number): string => (value === undefined ? '' : formatNumber(value));

  return {
    purpose: filter.purpose ?? null,
    cityId: filter.cityId ?? null,
    districtId: filter.districtId ?? [],
    type: filter.type ?? [],
    priceMin: formatBound(filter.priceMin),
    priceMax: formatBound(filter.priceMax),
    areaMin: formatBound(filter.areaMin),
    areaMax: formatBound(filter.areaMax),
    bedrooms: filter.bedrooms ?? null,
  };
}
