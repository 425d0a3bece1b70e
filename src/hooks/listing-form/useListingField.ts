import { type ControllerRenderProps, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LISTING_LIMITS } from '@/constants/listingLimits';
import type { FormErrorKey, FormFieldName, ListingFormValues } from '@/lib/listing-form/schema';

interface ListingField<Name extends FormFieldName> extends Pick<
  ControllerRenderProps<ListingFormValues, Name>,
  'value' | 'onBlur' | 'ref'
> {
  onChange: (value: ListingFormValues[Name]) => void;
  error: string | undefined;
}

/** One field of the enclosing listing form, with its error in the user's language. */
export function useListingField<Name extends FormFieldName>(name: Name): ListingField<Name> {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ListingFormValues, Name>({ name });
  const { value, onChange, onBlur, ref } = field;
  const errorKey = fieldState.error?.message as FormErrorKey | undefined;

  const error =
    errorKey === 'invalidNumber' || errorKey === 'ambiguousNumber'
      ? t(`common.${errorKey}`)
      : errorKey && t(`listingForm.errors.${errorKey}`, LISTING_LIMITS);
  return { value, onChange, onBlur, ref, error };
}
