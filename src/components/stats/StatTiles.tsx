import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type Tone, TONES } from '@/components/ui/tones';
import { useFormatters } from '@/hooks/useFormatters';
import { computeLikeRatePercent, sumMetric, WEEK_DAY_COUNT } from '@/lib/listing/listingStats';
import type { Schemas } from '@/types/api';

interface StatTileProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  value: string;
}

function StatTile({ icon, tone, label, value }: StatTileProps) {
  const { className, color } = TONES[tone];

  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className={clsx('flex-1 gap-1 rounded-tile border border-border p-3', className)}
    >
      <View className="flex-row flex-wrap-reverse items-center justify-between gap-x-2">
        <Text variant="title" color={color}>
          {value}
        </Text>
        <View className="size-8 items-center justify-center rounded-[10px] bg-card">
          <Icon icon={icon} size={16} color={color} />
        </View>
      </View>
      <Text variant="chip">{label}</Text>
    </View>
  );
}

export function StatTiles({ stats }: { stats: Schemas['ListingStats'] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { viewCount, likeCount, days } = stats;

  return (
    <>
      <View className="flex-row gap-3">
        <StatTile
          icon={Eye}
          tone="primary"
          label={t('myListings.stats.totalViews')}
          value={formatNumber(viewCount)}
        />
        <StatTile
          icon={Heart}
          tone="danger"
          label={t('myListings.stats.totalLikes')}
          value={formatNumber(likeCount)}
        />
      </View>
      <View className="flex-row gap-3">
        <StatTile
          icon={CalendarDays}
          tone="success"
          label={t('myListings.stats.weekViews')}
          value={formatNumber(sumMetric(days.slice(-WEEK_DAY_COUNT), 'views'))}
        />
        <StatTile
          icon={Sparkles}
          tone="warning"
          label={t('myListings.stats.likeRate')}
          value={t('myListings.stats.percent', {
            value: computeLikeRatePercent(likeCount, viewCount),
          })}
        />
      </View>
    </>
  );
}
