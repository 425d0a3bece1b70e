import { useTranslation } from 'react-i18next';

import { useCities, useDistricts } from '@/hooks/useCities';
import { useFormatters } from '@/hooks/useFormatters';
import {
  type ListingFilter,
  OPEN_ENDED_BEDROOM_COUNT,
  toggleValue,
} from '@/lib/search/listingFilter';

interface FilterChip {
  id: string;
  label: string;
  /** The change to the filter that removes this chip. */
  removal: ListingFilter;
}

export function useFilterChips(filter: ListingFilter): FilterChip[] {
  const { t } = useTranslation();
  const { getLocalizedName } = useFormatters();
  const { purpose, cityId, districtId: districtIds = [], type: types = [], bedrooms } = filter;
  const city = useCities().data?.find(({ id }) => id === cityId);
  const districts = useDistricts(cityId).data;
  const chips: FilterChip[] = [];

  function addChip(id: string, label: string, removal: ListingFilter): void {
    chips.push({ id, label, removal });
  }

  function addRangeChip(range: 'price' | 'area'): void {
    const min = filter[`${range}Min`];
    const max = filter[`${range}Max`];
    if (min === undefined && max === undefined) return;
    const openEndedKind = min === undefined ? 'upTo' : 'from';
    const kind = min !== undefined && max !== undefined ? 'between' : openEndedKind;
    const removal = { [`${range}Min`]: undefined, [`${range}Max`]: undefined };
    addChip(range, t(`search.${range}.${kind}`, { min, max }), removal);
  }

  if (purpose) addChip('purpose', t(`listing.purpose.${purpose}`), { purpose: undefined });
  if (cityId) {
    // A city that is still loading, or was disabled since, must stay removable.
    const label = city ? getLocalizedName(city) : t('listing.fields.city');
    addChip('city', label, { cityId: undefined, districtId: undefined });
  }
  for (const districtId of districtIds) {
    const district = districts?.find(({ id }) => id === districtId);
    const label = district ? getLocalizedName(district) : t('listing.fields.district');
    addChip(districtId, label, { districtId: toggleValue(districtIds, districtId) });
  }
  for (const type of types) {
    addChip(type, t(`listing.type.${type}`), { type: toggleValue(types, type) });
  }
  addRangeChip('price');
  addRangeChip('area');
  if (bedrooms !== undefined) {
    const label =
      bedrooms === OPEN_ENDED_BEDROOM_COUNT
        ? t('search.minBedrooms', { value: bedrooms })
        : t('listing.bedrooms', { count: bedrooms });
    addChip('bedrooms', label, { bedrooms: undefined });
  }
  return chips;
}
