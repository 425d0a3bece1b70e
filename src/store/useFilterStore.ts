import { hashKey } from '@tanstack/react-query';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { type ListingFilter, normalizeFilter } from '@/lib/search/listingFilter';

import { createPersistOptions } from './persistence';

/** The one filter of Feed, Search, Map and Nearby. */
export const useFilterStore = create<ListingFilter>()(
  persist((): ListingFilter => ({}), createPersistOptions('filter', 1)),
);

/** An equal filter keeps the current object, so that no screen resets its position. */
export function replaceFilter(filter: ListingFilter): void {
  const nextFilter = normalizeFilter(filter);
  if (hashKey([nextFilter]) === hashKey([useFilterStore.getState()])) return;
  useFilterStore.setState(nextFilter, true);
}

export function updateFilter(changes: ListingFilter): void {
  replaceFilter({ ...useFilterStore.getState(), ...changes });
}

export function setFilterCity(cityId: string | undefined): void {
  if (cityId !== useFilterStore.getState().cityId) updateFilter({ cityId, districtId: undefined });
}

export function clearFilter(): void {
  replaceFilter({});
}
