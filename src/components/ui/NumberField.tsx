import { useFormatters } from '@/hooks/useFormatters';
import { parseIntegerInput } from '@/lib/numberInput';

import { TextField, type TextFieldProps } from './TextField';

/** A field for an integer. On blur it shows the number as it was understood: grouped and rounded. */
export function NumberField({ onBlur, ...props }: TextFieldProps & { value: string }) {
  const { formatNumber } = useFormatters();

  return (
    <TextField
      inputMode="decimal"
      maxLength={20}
      onBlur={(event) => {
        const { value } = parseIntegerInput(props.value);
        if (value !== null) props.onChangeText?.(formatNumber(value));
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
