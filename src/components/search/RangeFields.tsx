import type { PropsWithChildren } from 'react';
import { Controller, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { NumberField } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';
import type { NumberInputError } from '@/lib/numberInput';
import type { SearchFormValues } from '@/lib/search/searchForm';

const BOUNDS = [
  { bound: 'min', suffix: 'Min' },
  { bound: 'max', suffix: 'Max' },
] as const;

interface RangeFieldsProps extends PropsWithChildren {
  range: 'price' | 'area';
  title: string;
  unit: string;
  hint?: string;
}

export function RangeFields({ range, title, unit, hint, children }: RangeFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<SearchFormValues>();
  const { errors } = useFormState({ control });
  const error = errors[`${range}Min`] ?? errors[`${range}Max`];

  return (
    // The unit is in the title because a narrow field needs its whole width for ten digits.
    <Card title={`${title} (${unit})`}>
      <View className="-mt-1 flex-row gap-3">
        {BOUNDS.map(({ bound, suffix }) => (
          <Controller
            key={bound}
            control={control}
            name={`${range}${suffix}`}
            render={({ field, fieldState }) => (
              <NumberField
                ref={field.ref}
                label={t(`search.${bound}`)}
                aria-label={t(`search.${range}.${bound}Label`)}
                placeholder={t('search.noLimit')}
                isInvalid={fieldState.invalid}
                className="flex-1"
                value={field.value}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
              />
            )}
          />
        ))}
      </View>
      <FieldError message={error && t(`common.${error.message as NumberInputError}`)} />
      {children}
      {hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Card>
  );
}
