import DateTimePicker, {
  type BaseProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePickerAdapter, DatePickerProps } from './DatePickerAdapter';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const SUNDAY = 0;

/** Converts through the device's time zone, in which the picker shows and reports its value. */
function buildValueProps({
  mode,
  value,
  minValue,
  maxValue,
  onChange,
}: DatePickerProps): BaseProps {
  const parseValue = (text: string): Date =>
    new Date(mode === 'date' ? `${text}T12:00:00` : `2000-01-01T${text}:00`);
  return {
    value: parseValue(value),
    minimumDate: minValue ? parseValue(minValue) : undefined,
    maximumDate: maxValue ? parseValue(maxValue) : undefined,
    onValueChange: (_event, date) => onChange(format(date, PATTERNS[mode])),
  };
}

/** The library's component reopens its dialog whenever a callback changes, so this opens it once. */
function AndroidPicker(props: DatePickerProps) {
  const { mode, onDismiss } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildValueProps(props),
      mode,
      firstDayOfWeek: SUNDAY,
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** Only the spinner follows `locale`, whose keyword asks for Gregorian on a Hijri phone. */
function IosPicker(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...buildValueProps(props)}
      mode={props.mode}
      display="spinner"
      locale={`${props.locale}@calendar=gregorian`}
      themeVariant={props.colorScheme}
      accessibilityLabel={props.label}
    />
  );
}

export const nativeDatePicker: DatePickerAdapter =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
