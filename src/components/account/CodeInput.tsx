import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { DirectionView } from '@/components/ui/DirectionView';
import { Text } from '@/components/ui/Text';
import { CODE_LENGTH, extractCode } from '@/lib/account/accountInput';

/** iOS delivers no touches, and so no paste menu, to a view whose opacity is under 0.01. */
const INVISIBLE_INPUT_STYLE = { opacity: 0.02, color: 'transparent' };

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under a single input, so that paste and autofill deliver the whole code. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  function getBoxClassName(index: number): string {
    if (isInvalid) return 'border border-danger bg-danger-tint';
    if (index < code.length) return 'border border-primary bg-tint';
    if (index === code.length && isFocused) return 'border-2 border-primary bg-card';
    return 'border border-outline bg-field';
  }

  return (
    <DirectionView direction="ltr">
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} className="flex-1">
            <View className={clsx('min-h-14 justify-center rounded-xl', getBoxClassName(index))}>
              <Text variant="title" locale="en" align="center">
                {code[index]}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('account.code.label')}
        value={code}
        selection={{ start: code.length, end: code.length }}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, INVISIBLE_INPUT_STYLE]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onChangeText={(text) => onChange(extractCode(text, code))}
      />
    </DirectionView>
  );
}
