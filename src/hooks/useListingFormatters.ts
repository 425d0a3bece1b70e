import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createListingFormatters, type ListingFormatters } from '@/lib/listingFormatters';

import { useFormatters } from './useFormatters';

export function useListingFormatters(): ListingFormatters {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => createListingFormatters(t, formatters), [t, formatters]);
}
