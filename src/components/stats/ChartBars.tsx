import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Text } from '@/components/ui/Text';
import type { ThemeColor } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemeColors } from '@/hooks/useThemeColors';
import { computeAxisStep } from '@/lib/listing/listingStats';

/** The space that the value labels need at the end of the bars. */
export const AXIS_WIDTH = 32;
const PLOT_HEIGHT = 120;
const SECTION_COUNT = 3;
const BAR_WIDTH_RATIO = 0.68;
const UNSELECTED_ALPHA_HEX = '73';

interface ChartBarsProps {
  values: number[];
  color: ThemeColor;
  selectedIndex: number;
  width: number;
}

export function ChartBars({ values, color, selectedIndex, width }: ChartBarsProps) {
  const colors = useThemeColors();
  const { formatNumber } = useFormatters();
  const step = computeAxisStep(Math.max(...values), SECTION_COUNT);
  const barWidth = (width / values.length) * BAR_WIDTH_RATIO;
  const spacing = width / values.length - barWidth;
  const bars = values.map((value, index) => ({
    value,
    frontColor: colors[color] + (index === selectedIndex ? '' : UNSELECTED_ALPHA_HEX),
  }));

  return (
    <View>
      <BarChart
        data={bars}
        width={width}
        height={PLOT_HEIGHT}
        maxValue={step * SECTION_COUNT}
        noOfSections={SECTION_COUNT}
        barWidth={barWidth}
        spacing={spacing}
        initialSpacing={spacing / 2}
        endSpacing={0}
        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
        rulesType="solid"
        rulesColor={colors.border}
        xAxisColor={colors.border}
        xAxisLabelsHeight={0}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        hideYAxisText
        disablePress
        disableScroll
      />
      {Array.from({ length: SECTION_COUNT }, (_, index) => (
        <View
          key={index}
          className="absolute start-full w-14 flex-row ps-2"
          style={{ top: (index * PLOT_HEIGHT) / SECTION_COUNT }}
        >
          <Text variant="micro" color="muted" numberOfLines={1}>
            {formatNumber(step * (SECTION_COUNT - index))}
          </Text>
        </View>
      ))}
    </View>
  );
}
