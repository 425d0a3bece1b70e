import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useInspectionFormatters } from '@/hooks/inspection/useInspectionFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import { getRiyadhDay } from '@/lib/inspection/inspectionSchedule';

const DAYS_AHEAD = [1, 2, 3, 4];

interface UpcomingDaysProps {
  selectedDay: string;
  onSelect: (day: string) => void;
}

/** One-tap choices for the first bookable days. */
export function UpcomingDays({ selectedDay, onSelect }: UpcomingDaysProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatDay } = useInspectionFormatters();

  return (
    <View role="radiogroup" aria-label={t('inspection.request.date')} className="flex-row gap-2">
      {DAYS_AHEAD.map(getRiyadhDay).map((day) => {
        const isSelected = day === selectedDay;
        const captionColor = isSelected ? 'primary' : 'muted';
        return (
          <PressableScale
            key={day}
            role="radio"
            aria-label={formatDay(day)}
            aria-checked={isSelected}
            className="flex-1"
            onPress={() => onSelect(day)}
          >
            <View
              className={clsx(
                'items-center rounded-tile border py-2',
                isSelected ? 'border-primary bg-tint' : 'border-field bg-field',
              )}
            >
              <Text variant="caption" weight="medium" color={captionColor} numberOfLines={1}>
                {formatDate(day, t('inspection.tilePattern.weekday'))}
              </Text>
              <Text variant="price" color={isSelected ? 'primary' : 'foreground'}>
                {formatDate(day, 'd')}
              </Text>
              <Text variant="caption" color={captionColor} numberOfLines={1}>
                {formatDate(day, t('inspection.tilePattern.month'))}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}
