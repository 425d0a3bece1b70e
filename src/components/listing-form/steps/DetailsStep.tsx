import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useListingField } from '@/hooks/listing-form/useListingField';
import { hasBedrooms } from '@/lib/listing-form/schema';

import { DescriptionField } from '../fields/DescriptionField';
import { IntegerField } from '../fields/IntegerField';
import { RoomStepper } from '../fields/RoomStepper';
import type { StepProps } from './StepProps';

export function DetailsStep({ actions }: StepProps) {
  const { t } = useTranslation();
  const isResidential = hasBedrooms(useListingField('type').value);

  return (
    <ScrollBody actions={actions}>
      <Card title={t('listingForm.details.title')}>
        <IntegerField name="areaM2" label={t('listing.fields.area')} unit={t('listing.units.m2')} />
        {isResidential && <RoomStepper name="bedrooms" icon={BedDouble} />}
        <RoomStepper name="bathrooms" icon={Bath} isOptional={!isResidential} />
      </Card>
      <Card title={t('listing.fields.description')}>
        <DescriptionField />
      </Card>
    </ScrollBody>
  );
}
