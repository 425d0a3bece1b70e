import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { computeWeeklyChangePercent, type StatDay, sumMetric } from '@/lib/listing/listingStats';

import { DailyChart, type DailyChartProps } from './DailyChart';

function WeeklyTrend({ days }: { days: StatDay[] }) {
  const { t } = useTranslation();
  const changePercent = computeWeeklyChangePercent(days);
  if (!changePercent) return null;
  const isRising = changePercent > 0;
  const color = isRising ? 'success' : 'muted';

  return (
    <View className="flex-row items-center gap-2 border-t border-border pt-3">
      <Icon icon={isRising ? TrendingUp : TrendingDown} size={18} color={color} />
      <Text variant="chip" color={color} className="flex-1">
        {t(`myListings.stats.${isRising ? 'rise' : 'fall'}`, { value: Math.abs(changePercent) })}
      </Text>
    </View>
  );
}

export function DailyChartCard(props: DailyChartProps) {
  const { t } = useTranslation();
  const { days, metric } = props;
  const total = sumMetric(days, metric);

  return (
    <Card>
      <View>
        <Text role="heading" variant="row" weight="bold">
          {t(`myListings.stats.${metric}.title`)}
        </Text>
        <Text variant="caption" color="muted">
          {t('myListings.stats.period', {
            total: t(`myListings.${metric}`, { count: total }),
            dayCount: days.length,
          })}
        </Text>
      </View>
      {total > 0 ? (
        <DailyChart {...props} />
      ) : (
        <View className="rounded-xl bg-field p-4">
          <Text color="muted">{t(`myListings.stats.${metric}.emptyHint`)}</Text>
        </View>
      )}
      {metric === 'views' && <WeeklyTrend days={days} />}
    </Card>
  );
}
