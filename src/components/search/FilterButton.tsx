import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';

import { CountBadge } from '@/components/ui/CountBadge';
import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { openTab } from '@/lib/navigation';
import { countActiveFilters } from '@/lib/search/listingFilter';
import { useFilterStore } from '@/store/useFilterStore';

export function FilterButton({ variant = 'tint' }: Pick<IconButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const activeCount = useFilterStore(countActiveFilters);

  return (
    <IconButton
      icon={SlidersHorizontal}
      variant={variant}
      label={t('search.filters')}
      accessibilityHint={t('search.activeFilters', { value: activeCount })}
      onPress={() => openTab('/search')}
    >
      <CountBadge count={activeCount} className="absolute -end-0.5 -top-0.5" />
    </IconButton>
  );
}
