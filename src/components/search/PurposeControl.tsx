import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ListingPurpose } from '@/types/api';

const PURPOSES = [undefined, 'sale', 'rent'] as const;

export interface PurposeControlProps {
  value: ListingPurpose | undefined;
  onChange: (purpose: ListingPurpose | undefined) => void;
  variant?: ComponentProps<typeof SegmentedControl>['variant'];
  className?: string;
}

export function PurposeControl(props: PurposeControlProps) {
  const { t } = useTranslation();
  const options = PURPOSES.map((value) => ({
    value,
    label: t(`search.purpose.${value ?? 'all'}`),
  }));

  return <SegmentedControl label={t('listing.fields.purpose')} options={options} {...props} />;
}
