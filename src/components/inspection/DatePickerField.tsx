import { clsx } from 'clsx';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import type { DatePickerProps } from '@/adapters/date-picker/DatePickerAdapter';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useInspectionFormatters } from '@/hooks/inspection/useInspectionFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import { getRiyadhDay } from '@/lib/inspection/inspectionSchedule';
import { buildRiyadhInstant } from '@/lib/riyadhTime';

import { DatePickerPrompt } from './DatePickerPrompt';

interface DatePickerFieldProps extends Omit<
  DatePickerProps,
  'locale' | 'colorScheme' | 'onDismiss'
> {
  isInvalid?: boolean;
  className?: string;
}

/** Shows a Riyadh date or time in the app's language, and opens the platform's picker. */
export function DatePickerField({ isInvalid, className, ...pickerProps }: DatePickerFieldProps) {
  const { mode, label, value } = pickerProps;
  const { formatTime } = useFormatters();
  const { formatDay } = useInspectionFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const formattedValue =
    mode === 'date' ? formatDay(value) : formatTime(buildRiyadhInstant(getRiyadhDay(0), value));

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View className={clsx('gap-1.5', className)}>
      <Text aria-hidden variant="chip" color="muted">
        {label}
      </Text>
      <Pressable
        role="button"
        aria-label={`${label}: ${formattedValue}`}
        onPress={openPicker}
        className={clsx(
          'min-h-[50px] flex-row items-center gap-2 rounded-xl border bg-field px-3 py-2 active:opacity-70',
          isInvalid ? 'border-danger' : 'border-outline',
        )}
      >
        <Icon icon={mode === 'date' ? CalendarDays : Clock} size={18} color="muted" />
        <Text variant="row" className="shrink grow">
          {formattedValue}
        </Text>
        <Icon icon={ChevronDown} size={16} color="muted" />
      </Pressable>
      {isOpen && <DatePickerPrompt {...pickerProps} onDismiss={() => setIsOpen(false)} />}
    </View>
  );
}
