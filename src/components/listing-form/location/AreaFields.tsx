import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CitySheet } from '@/components/search/CitySheet';
import { SearchableOptions } from '@/components/search/SearchableOptions';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { useListingField } from '@/hooks/listing-form/useListingField';
import { useIsResolvingPinArea } from '@/hooks/listing-form/usePinArea';
import type { PinPlacement } from '@/hooks/listing-form/usePinPlacement';
import { useCities, useDistricts } from '@/hooks/useCities';
import { useFormatters } from '@/hooks/useFormatters';

import { SelectField } from './SelectField';

/** The city and district of the pin, with the first problem among the three. */
export function AreaFields({ placement }: { placement: PinPlacement }) {
  const { t } = useTranslation();
  const { getLocalizedName } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'city' | 'district' | null>(null);
  const pin = useListingField('pin');
  const cityId = useListingField('cityId');
  const districtId = useListingField('districtId');
  const districtsQuery = useDistricts(cityId.value);
  const city = useCities().data?.find(({ id }) => id === cityId.value);
  const district = districtsQuery.data?.find(({ id }) => id === districtId.value);
  const isResolving = useIsResolvingPinArea();
  const placeholder = t(`listingForm.location.${isResolving ? 'resolving' : 'choose'}`);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <SelectField
          label={t('listing.fields.city')}
          value={city && getLocalizedName(city)}
          placeholder={placeholder}
          onPress={() => setOpenSheet('city')}
        />
        <SelectField
          label={t('listing.fields.district')}
          value={district && getLocalizedName(district)}
          placeholder={placeholder}
          onPress={() => setOpenSheet(cityId.value ? 'district' : 'city')}
        />
      </View>
      <FieldError message={pin.error ?? cityId.error ?? districtId.error} />
      <CitySheet
        isOpen={openSheet === 'city'}
        selectedCityId={cityId.value}
        onSelect={placement.selectCity}
        onClose={closeSheet}
      />
      <Sheet
        isTall
        title={t('listingForm.location.chooseDistrict')}
        isOpen={openSheet === 'district'}
        onClose={closeSheet}
      >
        <SearchableOptions
          query={districtsQuery}
          searchLabel={t('search.searchDistricts')}
          selectedIds={districtId.value ? [districtId.value] : []}
          onPress={(selectedDistrict) => {
            placement.selectDistrict(selectedDistrict);
            closeSheet();
          }}
        />
      </Sheet>
    </View>
  );
}
