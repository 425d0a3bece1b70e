import { updateFilter, useFilterStore } from '@/store/useFilterStore';

import { PurposeControl, type PurposeControlProps } from './PurposeControl';

/** Applies All, Sale or Rent to the filter at once. */
export function PurposeToggle(props: Pick<PurposeControlProps, 'variant' | 'className'>) {
  const value = useFilterStore((filter) => filter.purpose);
  return (
    <PurposeControl value={value} onChange={(purpose) => updateFilter({ purpose })} {...props} />
  );
}
