import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DirectionView } from '@/components/ui/DirectionView';
import { Text } from '@/components/ui/Text';
import { useDirection } from '@/hooks/useDirection';
import { useFormatters } from '@/hooks/useFormatters';
import type { StatDay, StatMetric } from '@/lib/listing/listingStats';

import { AXIS_WIDTH, ChartBars } from './ChartBars';
import { ChartScrubber } from './ChartScrubber';
import { ChartTooltip } from './ChartTooltip';

const METRIC_COLORS = { views: 'primary', likes: 'heart' } as const;

export interface DailyChartProps {
  days: StatDay[];
  metric: StatMetric;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** One bar a day. Time runs from left to right in both languages. */
export function DailyChart({ days, metric, selectedIndex, onSelect }: DailyChartProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const direction = useDirection();
  const [plotWidth, setPlotWidth] = useState(0);
  const lastIndex = days.length - 1;
  const values = days.map((day) => day[metric]);
  const dateLabels = days.map(({ day }, index) =>
    index === lastIndex ? t('myListings.stats.today') : formatDate(day, 'd MMMM'),
  );
  const valueLabel = t(`myListings.${metric}`, { count: values[selectedIndex] ?? 0 });
  const dateLabel = dateLabels[selectedIndex] ?? '';

  return (
    <DirectionView direction="ltr" style={{ paddingEnd: AXIS_WIDTH }}>
      <View onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}>
        <View aria-hidden>
          <ChartTooltip
            title={valueLabel}
            subtitle={dateLabel}
            anchorX={((selectedIndex + 0.5) / days.length) * plotWidth}
            availableWidth={plotWidth + AXIS_WIDTH}
          />
          <ChartBars
            values={values}
            color={METRIC_COLORS[metric]}
            selectedIndex={selectedIndex}
            width={plotWidth}
          />
          <View className="mt-1.5 flex-row justify-between">
            {[0, Math.round(lastIndex / 2), lastIndex].map((index) => (
              <DirectionView key={index} direction={direction}>
                <Text variant="micro" color="muted">
                  {dateLabels[index]}
                </Text>
              </DirectionView>
            ))}
          </View>
        </View>
        <ChartScrubber
          label={t(`myListings.stats.${metric}.title`)}
          valueText={`${dateLabel}: ${valueLabel}`}
          barCount={days.length}
          width={plotWidth}
          selectedIndex={selectedIndex}
          onSelect={onSelect}
        />
      </View>
    </DirectionView>
  );
}
