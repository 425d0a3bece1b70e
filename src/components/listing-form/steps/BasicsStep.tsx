import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useDrafts } from '@/hooks/listing-form/useDrafts';
import { useListingField } from '@/hooks/listing-form/useListingField';

import { PriceField } from '../fields/PriceField';
import { TypeTiles } from '../fields/TypeTiles';
import { ResumeDraftRow } from '../ResumeDraftRow';
import type { StepProps } from './StepProps';

const PURPOSES = ['sale', 'rent'] as const;
const RENT_PERIODS = ['yearly', 'monthly'] as const;

export function BasicsStep({ listingId, isEditing, actions }: StepProps) {
  const { t } = useTranslation();
  const purpose = useListingField('purpose');
  const rentPeriod = useListingField('rentPeriod');
  const isRent = purpose.value === 'rent';
  const drafts = useDrafts();
  const isBlankForm = !isEditing && drafts.every((draft) => draft.listingId !== listingId);
  // Chosen once, so that the fields do not move when the first answer is given.
  const [offeredDraft] = useState(isBlankForm && drafts.find((draft) => !draft.editBaseline));

  return (
    <ScrollBody actions={actions}>
      {offeredDraft && <ResumeDraftRow draft={offeredDraft} />}
      <Card title={t('listing.fields.type')}>
        <TypeTiles />
      </Card>
      <Card title={t('listingForm.basics.purposeAndPrice')}>
        <SegmentedControl
          label={t('listing.fields.purpose')}
          options={PURPOSES.map((value) => ({ value, label: t(`listing.purpose.${value}`) }))}
          value={purpose.value}
          onChange={purpose.onChange}
        />
        {isRent && (
          <View className="gap-1.5">
            <Text aria-hidden variant="chip" color="muted">
              {t('listingForm.basics.rentPeriod')}
            </Text>
            <SegmentedControl
              label={t('listingForm.basics.rentPeriod')}
              options={RENT_PERIODS.map((value) => ({
                value,
                label: t(`listingForm.basics.${value}`),
              }))}
              value={rentPeriod.value}
              onChange={rentPeriod.onChange}
            />
          </View>
        )}
        <PriceField rentPeriod={isRent ? rentPeriod.value : null} />
      </Card>
    </ScrollBody>
  );
}
