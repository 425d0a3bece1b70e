import { router } from 'expo-router';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BedroomsField } from '@/components/search/BedroomsField';
import { ClearFormButton } from '@/components/search/ClearFormButton';
import { LocationFields } from '@/components/search/LocationFields';
import { PricePresets } from '@/components/search/PricePresets';
import { PurposeControl } from '@/components/search/PurposeControl';
import { RangeFields } from '@/components/search/RangeFields';
import { ShowResultsButton } from '@/components/search/ShowResultsButton';
import { TypeField } from '@/components/search/TypeField';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useSearchForm } from '@/hooks/search/useSearchForm';
import { openTab } from '@/lib/navigation';

export default function SearchScreen() {
  const { t } = useTranslation();
  const { form, submitForm, clearForm } = useSearchForm();
  const purpose = useWatch({ control: form.control, name: 'purpose' });

  const actions = (
    <>
      <ShowResultsButton onPress={() => submitForm(() => router.navigate('/results'))} />
      <Button
        variant="secondary"
        size="medium"
        label={t('search.showOnMap')}
        className="max-w-[50%]"
        onPress={() => submitForm(() => openTab('/map'))}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        isTab
        variant="navy"
        title={t('search.title')}
        headerClassName="rounded-b-3xl border-b border-border"
        actions={<ClearFormButton onPress={clearForm} />}
        headerContent={
          <PurposeControl
            variant="onNavy"
            className="mx-4 mb-4"
            value={purpose ?? undefined}
            onChange={(value) => form.setValue('purpose', value ?? null)}
          />
        }
      >
        <ScrollBody actions={actions}>
          <LocationFields />
          <TypeField />
          <RangeFields
            range="price"
            title={t(purpose === 'rent' ? 'search.yearlyRent' : 'listing.fields.price')}
            unit={t('listing.units.sar')}
            hint={purpose === 'sale' ? undefined : t('search.yearlyRentHint')}
          >
            {purpose && <PricePresets purpose={purpose} />}
          </RangeFields>
          <BedroomsField />
          <RangeFields range="area" title={t('listing.fields.area')} unit={t('listing.units.m2')} />
        </ScrollBody>
      </Screen>
    </FormProvider>
  );
}
