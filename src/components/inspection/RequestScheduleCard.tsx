import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { INSPECTION_SLOTS, MAX_BOOKING_DAYS_AHEAD } from '@/constants/inspection';
import { useFormatters } from '@/hooks/useFormatters';
import { getRiyadhDay } from '@/lib/inspection/inspectionSchedule';
import type { InspectionRequestValues } from '@/lib/inspection/inspectionSchemas';

import { DatePickerField } from './DatePickerField';
import { UpcomingDays } from './UpcomingDays';

export function RequestScheduleCard({ control }: { control: Control<InspectionRequestValues> }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = useController({ control, name: 'preferredDate' });
  const slot = useController({ control, name: 'slot' });
  const maxDay = getRiyadhDay(MAX_BOOKING_DAYS_AHEAD);
  const lastDay = formatDate(maxDay, 'd MMMM');

  return (
    <Card title={t('inspection.request.scheduleTitle')}>
      <UpcomingDays selectedDay={date.field.value} onSelect={date.field.onChange} />
      <View className="gap-1.5">
        <DatePickerField
          mode="date"
          label={t('inspection.request.date')}
          value={date.field.value}
          minValue={getRiyadhDay(1)}
          maxValue={maxDay}
          isInvalid={date.fieldState.invalid}
          onChange={date.field.onChange}
        />
        {date.fieldState.invalid ? (
          <FieldError message={t('inspection.request.dateError', { lastDay })} />
        ) : (
          <Text variant="caption" color="muted">
            {t('inspection.request.dateHint', { lastDay })}
          </Text>
        )}
      </View>
      <View className="gap-1.5">
        <Text aria-hidden variant="chip" color="muted">
          {t('inspection.request.slot')}
        </Text>
        <SegmentedControl
          label={t('inspection.request.slot')}
          options={INSPECTION_SLOTS.map((value) => ({
            value,
            label: t(`inspection.slot.${value}`),
          }))}
          value={slot.field.value}
          onChange={slot.field.onChange}
        />
      </View>
    </Card>
  );
}
