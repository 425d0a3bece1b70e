import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useCallback } from 'react';
import { Platform } from 'react-native';

import type { DatePickerAdapter, DatePickerProps } from './DatePickerAdapter';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const SUNDAY = 0;

/** Parses in the device's time zone, in which the picker both shows and reports its value. */
function parseValue(mode: DatePickerProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2000-01-01T${value}:00`);
}

function NativePicker({
  mode,
  value,
  minValue,
  maxValue,
  locale,
  colorScheme,
  onChange,
  onDismiss,
}: DatePickerProps) {
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => onChange(format(date, PATTERNS[mode])),
    [mode, onChange],
  );
  const sharedProps = {
    mode,
    value: parseValue(mode, value),
    minimumDate: minValue ? parseValue(mode, minValue) : undefined,
    maximumDate: maxValue ? parseValue(mode, maxValue) : undefined,
    onValueChange: handleValueChange,
  };

  return Platform.OS === 'android' ? (
    <DateTimePicker {...sharedProps} firstDayOfWeek={SUNDAY} onDismiss={onDismiss} />
  ) : (
    // Only the spinner follows `locale`. The keyword overrides a Hijri system calendar.
    <DateTimePicker
      {...sharedProps}
      display="spinner"
      locale={`${locale}@calendar=gregorian`}
      themeVariant={colorScheme}
    />
  );
}

export const nativeDatePicker: DatePickerAdapter = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker: NativePicker,
};
