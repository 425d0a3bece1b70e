import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { createListingFormatters, type ListingFormatters } from '@/lib/listing/listingFormatters';

export function useListingFormatters(): ListingFormatters {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => createListingFormatters(t, formatters), [t, formatters]);
}
