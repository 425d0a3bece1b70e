import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FONT_FAMILIES } from '@/constants/fonts';
import { useThemeColors } from '@/hooks/useThemeColors';
import { detectTextLocale } from '@/lib/textDirection';
import { useSettingsStore } from '@/store/useSettingsStore';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** For a field whose message is shown elsewhere. */
  isInvalid?: boolean;
  icon?: LucideIcon;
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isInvalid = Boolean(error),
  icon,
  unit,
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const interfaceLocale = useSettingsStore((settings) => settings.locale);
  const textLocale = detectTextLocale(props.value ?? '') ?? interfaceLocale;
  // A paragraph follows its own script; a single line stays beside its label.
  const alignmentLocale = props.multiline ? textLocale : interfaceLocale;
  const validBorderClassName = isFocused ? 'border-primary' : 'border-outline';

  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text aria-hidden variant="chip" color="muted">
          {label}
        </Text>
      )}
      <View
        className={clsx(
          'flex-row items-center gap-2 rounded-xl border px-3',
          isFocused ? 'bg-card' : 'bg-field',
          isInvalid ? 'border-danger' : validBorderClassName,
        )}
      >
        {icon && <Icon icon={icon} size={18} color="muted" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            {
              flex: 1,
              minWidth: 0,
              minHeight: props.multiline ? 120 : 48,
              paddingVertical: 10,
              color: colors.foreground,
              fontFamily: FONT_FAMILIES[textLocale].regular,
              fontSize: 15,
              // Unlike Text, TextInput takes the physical side.
              textAlign: alignmentLocale === 'ar' ? 'right' : 'left',
              textAlignVertical: props.multiline ? 'top' : 'center',
            },
            style,
          ]}
          {...props}
        />
        {unit ? (
          <Text variant="chip" color="muted">
            {unit}
          </Text>
        ) : null}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
