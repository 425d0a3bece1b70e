import type { DatePickerAdapter, DatePickerProps } from '@/adapters/date-picker/DatePickerAdapter';
import { FONT_FAMILIES } from '@/constants/fonts';
import { THEME_COLORS } from '@/constants/theme';

function BrowserPicker(props: DatePickerProps) {
  const colors = THEME_COLORS[props.colorScheme];
  return (
    <input
      type={props.mode}
      dir="ltr"
      required
      aria-label={props.label}
      defaultValue={props.value}
      min={props.minValue}
      max={props.maxValue}
      onChange={({ target }) => {
        // A phone's picker cannot leave its range, but a typed value can.
        if (target.validity.valid) props.onChange(target.value);
      }}
      style={{
        alignSelf: 'stretch',
        padding: 16,
        border: `1px solid ${colors.outline}`,
        borderRadius: 12,
        background: colors.field,
        color: colors.foreground,
        colorScheme: props.colorScheme,
        fontFamily: FONT_FAMILIES.en.medium,
        fontSize: 20,
      }}
    />
  );
}

export const browserDatePicker: DatePickerAdapter = {
  presentation: 'inline',
  Picker: BrowserPicker,
};
