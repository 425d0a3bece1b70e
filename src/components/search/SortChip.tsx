import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ListingSort } from '@/lib/search/listingFilter';

const SORTS: ListingSort[] = ['newest', 'price_asc', 'price_desc'];

interface SortChipProps {
  value: ListingSort;
  onChange: (sort: ListingSort) => void;
}

export function SortChip({ value, onChange }: SortChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`search.sort.${value}`);

  return (
    <>
      <Chip
        icon={ArrowDownUp}
        trailingIcon={ChevronDown}
        label={label}
        aria-label={t('search.currentSort', { sort: label })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('search.sortBy')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {SORTS.map((sort) => (
          <OptionRow
            key={sort}
            label={t(`search.sort.${sort}`)}
            isSelected={sort === value}
            onPress={() => {
              setIsOpen(false);
              onChange(sort);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
