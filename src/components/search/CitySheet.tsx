import { useTranslation } from 'react-i18next';

import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet, type SheetVisibility } from '@/components/ui/Sheet';
import { useCities } from '@/hooks/useCities';
import type { City } from '@/types/api';

import { SearchableOptions } from './SearchableOptions';

interface CitySheetProps extends SheetVisibility {
  selectedCityId: string | null | undefined;
  onSelect: (city: City) => void;
  /** Adds an "All cities" option. */
  onSelectAll?: () => void;
}

/** Picks one city. It closes before it reports the choice, so `onSelect` can open another sheet. */
export function CitySheet({
  selectedCityId,
  onSelect,
  onSelectAll,
  isOpen,
  onClose,
}: CitySheetProps) {
  const { t } = useTranslation();
  const citiesQuery = useCities();

  const allCitiesRow = onSelectAll && (
    <OptionRow
      label={t('search.allCities')}
      isSelected={!selectedCityId}
      onPress={() => {
        onClose();
        onSelectAll();
      }}
    />
  );

  return (
    <Sheet isTall title={t('search.chooseCity')} isOpen={isOpen} onClose={onClose}>
      <SearchableOptions
        isPresorted
        query={citiesQuery}
        searchLabel={t('search.searchCities')}
        selectedIds={selectedCityId ? [selectedCityId] : []}
        firstRow={allCitiesRow}
        onPress={(city) => {
          onClose();
          onSelect(city);
        }}
      />
    </Sheet>
  );
}
