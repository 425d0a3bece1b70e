import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { countActiveFilters } from '@/lib/search/listingFilter';
import { searchFormSchema } from '@/lib/search/searchForm';

/** Shown while the form holds anything to clear. */
export function ClearFormButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { data: filter } = searchFormSchema.safeParse(useWatch());
  if (filter && countActiveFilters(filter) === 0) return null;

  return (
    <PressableScale className="min-h-11 justify-center px-1" onPress={onPress}>
      <Text weight="semibold" color="gold">
        {t('search.clearAll')}
      </Text>
    </PressableScale>
  );
}
