import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useListingCount } from '@/hooks/search/useListingCount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { searchFormSchema } from '@/lib/search/searchForm';

const COUNT_DEBOUNCE_MS = 250;

/** Counts the matches of the form's values as they change. */
export function ShowResultsButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const values = useDebouncedValue(useWatch(), COUNT_DEBOUNCE_MS);
  const matches = useListingCount(searchFormSchema.safeParse(values).data);

  function getLabel(): string {
    if (!matches) return t('search.showResults');
    if (matches.isCapped) return t('search.cappedResultCount', { value: matches.listingCount });
    return t('search.showResultCount', { count: matches.listingCount });
  }

  return <Button size="medium" label={getLabel()} className="flex-1" onPress={onPress} />;
}
