import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { ListingFilter } from '@/lib/search/listingFilter';
import {
  createSearchFormValues,
  searchFormSchema,
  type SearchFormValues,
} from '@/lib/search/searchForm';
import { replaceFilter, useFilterStore } from '@/store/useFilterStore';

interface SearchForm {
  form: UseFormReturn<SearchFormValues, unknown, ListingFilter>;
  /** Makes the form's values the filter, or else shows their errors. */
  submitForm: (onApplied: () => void) => void;
  clearForm: () => void;
}

export function useSearchForm(): SearchForm {
  const { formatNumber } = useFormatters();
  const form = useForm({
    values: createSearchFormValues(useFilterStore(), formatNumber),
    resolver: zodResolver(searchFormSchema),
    mode: 'onTouched',
  });
  const { getValues } = form;

  // Leaving through the tab bar applies the form too, so no tab shows another filter than Search.
  useFocusEffect(
    useCallback(
      () => () => {
        const { data: filter } = searchFormSchema.safeParse(getValues());
        if (filter) replaceFilter(filter);
      },
      [getValues],
    ),
  );

  function applyFilter(filter: ListingFilter): void {
    Keyboard.dismiss();
    form.reset(createSearchFormValues(filter, formatNumber));
    replaceFilter(filter);
  }

  return {
    form,
    submitForm: (onApplied) =>
      void form.handleSubmit((filter) => {
        applyFilter(filter);
        onApplied();
      })(),
    clearForm: () => applyFilter({}),
  };
}
