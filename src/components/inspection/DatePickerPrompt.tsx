import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { DatePickerProps } from '@/adapters/date-picker/DatePickerAdapter';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useAppColorScheme } from '@/hooks/useThemeColors';
import { useSettingsStore } from '@/store/useSettingsStore';

/** Asks for one value: in the platform's dialog, or in a sheet around its inline picker. */
export function DatePickerPrompt(props: Omit<DatePickerProps, 'locale' | 'colorScheme'>) {
  const { t } = useTranslation();
  const { presentation, Picker } = useAdapters().datePicker;
  const locale = useSettingsStore((settings) => settings.locale);
  const colorScheme = useAppColorScheme();
  const [draftValue, setDraftValue] = useState(props.value);
  const pickerProps = { ...props, locale, colorScheme };

  function commitValue(value: string): void {
    props.onDismiss();
    props.onChange(value);
  }

  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={commitValue} />;

  return (
    <Sheet isOpen title={props.label} onClose={props.onDismiss} hasOwnGestures>
      <View className="items-center">
        <Picker {...pickerProps} value={draftValue} onChange={setDraftValue} />
      </View>
      <Button label={t('common.done')} onPress={() => commitValue(draftValue)} />
    </Sheet>
  );
}
