import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import type { Listing } from '@/types/api';

export function StatsLink({ listing: { id, viewCount, likeCount } }: { listing: Listing }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const label = [
    t('listing.actions.stats'),
    t('myListings.views', { count: viewCount }),
    t('myListings.likes', { count: likeCount }),
  ].join(', ');

  return (
    <Pressable
      role="link"
      aria-label={label}
      className="min-h-11 flex-row items-center gap-1 rounded-xl bg-field pe-2 ps-3 active:opacity-70"
      onPress={() => router.navigate(`/listings/${id}/stats`)}
    >
      <View className="flex-1 flex-row flex-wrap gap-x-4">
        <View className="flex-row items-center gap-1.5">
          <Icon icon={Eye} size={16} color="muted" />
          <Text weight="semibold">{formatNumber(viewCount)}</Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          <Icon icon={Heart} size={16} color="muted" />
          <Text weight="semibold">{formatNumber(likeCount)}</Text>
        </View>
      </View>
      <Text variant="chip" weight="semibold" color="primary">
        {t('listing.actions.stats')}
      </Text>
      <Icon icon={ChevronRight} size={16} color="primary" isDirectional />
    </Pressable>
  );
}
