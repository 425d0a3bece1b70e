import type { ListingQuery } from '@/types/api';

export type ListingFilter = Pick<
  ListingQuery,
  | 'purpose'
  | 'cityId'
  | 'districtId'
  | 'type'
  | 'priceMin'
  | 'priceMax'
  | 'areaMin'
  | 'areaMax'
  | 'bedrooms'
>;

export type ListingSort = NonNullable<ListingQuery['sort']>;

/** This bedrooms value is a minimum; lower ones are exact. */
export const OPEN_ENDED_BEDROOM_COUNT = 5;

/** Counts the criteria in use. A range or a multiple choice is one criterion. */
export function countActiveFilters(filter: ListingFilter): number {
  const criteria = [
    filter.purpose,
    filter.cityId,
    filter.districtId,
    filter.type,
    filter.priceMin ?? filter.priceMax,
    filter.areaMin ?? filter.areaMax,
    filter.bedrooms,
  ];
  return criteria.filter((criterion) => criterion !== undefined).length;
}

function orderRange(min?: number, max?: number): (number | undefined)[] {
  return min !== undefined && max !== undefined && min > max ? [max, min] : [min, max];
}

/** Swaps reversed ranges and drops empty criteria, so that equal filters share a query key. */
export function normalizeFilter(filter: ListingFilter): ListingFilter {
  const [priceMin, priceMax] = orderRange(filter.priceMin, filter.priceMax);
  const [areaMin, areaMax] = orderRange(filter.areaMin, filter.areaMax);
  const entries = Object.entries({ ...filter, priceMin, priceMax, areaMin, areaMax });
  return Object.fromEntries(
    entries.filter(([, value]) => (Array.isArray(value) ? value.length > 0 : value !== undefined)),
  );
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
