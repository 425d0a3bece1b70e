import type { UseQueryResult } from '@tanstack/react-query';
import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW } from '@/constants/theme';
import { useListingCount } from '@/hooks/search/useListingCount';
import { countActiveFilters } from '@/lib/search/listingFilter';
import { clearFilter, useFilterStore } from '@/store/useFilterStore';
import type { MapListings } from '@/types/api';

interface MapSummaryProps {
  query: UseQueryResult<MapListings>;
  onShowList: (listingCount: number) => void;
  onShowAllMatches: () => void;
}

function countListings({ clusters, pins }: MapListings): number {
  return clusters.reduce((total, cluster) => total + cluster.listingCount, pins.length);
}

/** Says what the visible area holds, and offers the next step. */
export function MapSummary({ query, onShowList, onShowAllMatches }: MapSummaryProps) {
  const { t } = useTranslation();
  const filter = useFilterStore();
  const count = query.data && countListings(query.data);
  const matches = useListingCount(count === 0 ? filter : undefined);

  function getContent(): { message: string; action?: ButtonProps } {
    if (query.isError) {
      const action = { label: t('common.retry'), onPress: () => query.refetch() };
      return { message: t('map.listingsFailed'), action };
    }
    if (count === undefined) return { message: t('common.loading') };
    if (count > 0) {
      const action = { label: t('map.showList'), icon: List, onPress: () => onShowList(count) };
      return { message: t('map.listingCount', { count }), action };
    }
    if (matches?.listingCount !== 0) {
      const action = { label: t('map.showAll'), onPress: onShowAllMatches };
      return { message: t('map.noneInArea'), action };
    }
    if (countActiveFilters(filter) === 0) return { message: t('search.noListings.title') };
    const action = { label: t('search.clearFilters'), onPress: clearFilter };
    return { message: t('search.noMatch.title'), action };
  }

  // Offline, the count would be that of an earlier area.
  if (query.isPaused) return null;
  const { message, action } = getContent();

  return (
    <View
      className="absolute bottom-10 min-h-12 max-w-[92%] flex-row items-center self-center rounded-full border border-border bg-card px-1.5"
      style={FLOATING_SHADOW}
    >
      {query.isPending && <Spinner className="ms-2" />}
      <Text role="status" weight="semibold" className="shrink px-3">
        {message}
      </Text>
      {action && <Button size="small" isLoading={query.isPlaceholderData} {...action} />}
    </View>
  );
}
