import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet, type SheetVisibility } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDistricts } from '@/hooks/useCities';
import { toggleValue } from '@/lib/search/listingFilter';

import { SearchableOptions } from './SearchableOptions';

interface DistrictSheetProps extends SheetVisibility {
  cityId: string | null;
  selectedIds: string[];
  onChange: (districtIds: string[]) => void;
}

export function DistrictSheet({
  cityId,
  selectedIds,
  onChange,
  ...visibility
}: DistrictSheetProps) {
  const { t } = useTranslation();
  const districtsQuery = useDistricts(cityId);
  const count = selectedIds.length;

  return (
    <Sheet isTall title={t('search.chooseDistricts')} {...visibility}>
      <SearchableOptions
        role="checkbox"
        query={districtsQuery}
        searchLabel={t('search.searchDistricts')}
        selectedIds={selectedIds}
        firstRow={
          <OptionRow
            role="checkbox"
            label={t('search.allDistricts')}
            isSelected={count === 0}
            onPress={() => onChange([])}
          />
        }
        onPress={(district) => onChange(toggleValue(selectedIds, district.id))}
      />
      <View className="flex-row items-center gap-3 border-t border-border px-4 py-3">
        <Text weight="semibold" className="flex-1">
          {count === 0 ? t('search.allDistricts') : t('search.districtCount', { count })}
        </Text>
        <Button
          size="medium"
          label={t('common.done')}
          className="flex-1"
          onPress={visibility.onClose}
        />
      </View>
    </Sheet>
  );
}
