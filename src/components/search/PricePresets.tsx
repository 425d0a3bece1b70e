import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useListingFormatters } from '@/hooks/listing/useListingFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import { parseIntegerInput } from '@/lib/numberInput';
import type { SearchFormValues } from '@/lib/search/searchForm';
import type { ListingPurpose } from '@/types/api';

const PRESET_PRICES_SAR: Record<ListingPurpose, number[]> = {
  sale: [750_000, 1_000_000, 1_500_000, 2_000_000, 3_000_000],
  rent: [30_000, 50_000, 75_000, 100_000, 150_000],
};

/** Common budgets, each of which fills in the maximum price. */
export function PricePresets({ purpose }: { purpose: ListingPurpose }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatCompactPrice } = useListingFormatters();
  const { control, setValue } = useFormContext<SearchFormValues>();
  const { value: priceMax } = parseIntegerInput(useWatch({ control, name: 'priceMax' }));

  function togglePreset(priceSar: number): void {
    const text = priceSar === priceMax ? '' : formatNumber(priceSar);
    setValue('priceMax', text, { shouldValidate: true });
  }

  return (
    <ChipRow className="-mx-4 -my-1">
      {PRESET_PRICES_SAR[purpose].map((priceSar) => (
        <Chip
          key={priceSar}
          role="checkbox"
          label={t('search.price.preset', { price: formatCompactPrice(priceSar) })}
          isSelected={priceSar === priceMax}
          onPress={() => togglePreset(priceSar)}
        />
      ))}
    </ChipRow>
  );
}
