import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { useCities, useDistricts } from '@/hooks/useCities';
import { useFormatters } from '@/hooks/useFormatters';
import type { SearchFormValues } from '@/lib/search/searchForm';

import { CitySheet } from './CitySheet';
import { DistrictSheet } from './DistrictSheet';
import { LocationRow } from './LocationRow';

/** More districts than this show as their count. */
const MAX_NAMED_DISTRICTS = 3;

export function LocationFields() {
  const { t } = useTranslation();
  const { getLocalizedName } = useFormatters();
  const { control, setValue } = useFormContext<SearchFormValues>();
  const [cityId, districtIds] = useWatch({ control, name: ['cityId', 'districtId'] });
  const [openSheet, setOpenSheet] = useState<'city' | 'cityThenDistrict' | 'district' | null>(null);
  const city = useCities().data?.find(({ id }) => id === cityId);
  const districts = useDistricts(cityId).data?.filter(({ id }) => districtIds.includes(id));

  function selectCity(selectedCityId: string | null): void {
    if (selectedCityId !== cityId) setValue('districtId', []);
    setValue('cityId', selectedCityId);
    if (selectedCityId && openSheet === 'cityThenDistrict') setOpenSheet('district');
  }

  function getDistrictsLabel(): string {
    if (districtIds.length === 0) return t('search.allDistricts');
    if (districts && districtIds.length <= MAX_NAMED_DISTRICTS) {
      return districts.map(getLocalizedName).join(t('search.nameSeparator'));
    }
    return t('search.districtCount', { count: districtIds.length });
  }

  return (
    <>
      <RowGroup>
        <LocationRow
          icon={MapPin}
          label={t('listing.fields.city')}
          value={cityId ? city && getLocalizedName(city) : t('search.allCities')}
          isSet={cityId !== null}
          onPress={() => setOpenSheet('city')}
        />
        <LocationRow
          icon={Signpost}
          label={t('listing.fields.district')}
          value={getDistrictsLabel()}
          isSet={districtIds.length > 0}
          onPress={() => setOpenSheet(cityId ? 'district' : 'cityThenDistrict')}
        />
      </RowGroup>
      <CitySheet
        isOpen={openSheet === 'city' || openSheet === 'cityThenDistrict'}
        selectedCityId={cityId}
        onSelect={({ id }) => selectCity(id)}
        onSelectAll={() => selectCity(null)}
        onClose={() => setOpenSheet(null)}
      />
      <DistrictSheet
        isOpen={openSheet === 'district'}
        cityId={cityId}
        selectedIds={districtIds}
        onChange={(selectedIds) => setValue('districtId', selectedIds)}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
