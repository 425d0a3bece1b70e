import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useFilterChips } from '@/hooks/search/useFilterChips';
import { clearFilter, updateFilter, useFilterStore } from '@/store/useFilterStore';

interface FilterChipsProps {
  /** For a screen that shows the purpose in a PurposeToggle. */
  isPurposeHidden?: boolean;
  /** A control that precedes the chips and scrolls with them. */
  leading?: ReactNode;
  className?: string;
}

export function FilterChips({ isPurposeHidden, leading, className }: FilterChipsProps) {
  const { t } = useTranslation();
  const filter = useFilterStore();
  const chips = useFilterChips(isPurposeHidden ? { ...filter, purpose: undefined } : filter);
  if (chips.length === 0 && !leading) return null;

  return (
    <ChipRow className={className}>
      {leading}
      {chips.map(({ id, label, removal }) => (
        <Chip
          key={id}
          isSelected
          label={label}
          aria-label={t('search.removeFilter', { label })}
          trailingIcon={X}
          onPress={() => updateFilter(removal)}
        />
      ))}
      {chips.length > 1 && (
        <Button
          variant="dangerTint"
          size="small"
          label={t('search.clearAll')}
          onPress={clearFilter}
        />
      )}
    </ChipRow>
  );
}
