import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { LISTING_LIMITS } from '@/constants/listingLimits';
import { useListingField } from '@/hooks/listing-form/useListingField';
import { countCharacters } from '@/lib/listing-form/schema';

/** Has no `maxLength`, which would silently truncate pasted text. */
export function DescriptionField() {
  const { t } = useTranslation();
  const { onChange, error, ...field } = useListingField('description');
  const characterCount = t('listingForm.details.characterCount', {
    value: countCharacters(field.value),
    total: LISTING_LIMITS.maxDescriptionLength,
  });

  return (
    <TextField
      multiline
      isLabelHidden
      label={t('listing.fields.description')}
      placeholder={t('listingForm.details.descriptionPlaceholder')}
      hint={characterCount}
      error={error && `${error} (${characterCount})`}
      onChangeText={onChange}
      {...field}
    />
  );
}
