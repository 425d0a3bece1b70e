import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { type DetailRow, DetailTable } from '@/components/ui/DetailTable';
import { UserText } from '@/components/ui/UserText';
import { useListingFieldTexts } from '@/hooks/listing/useListingFieldTexts';
import { useFormatters } from '@/hooks/useFormatters';
import type { FormStep } from '@/lib/listing-form/steps';
import type { MediaItem } from '@/lib/uploads/mediaItem';
import type { Listing } from '@/types/api';

interface ReviewTablesProps {
  listing: Listing;
  items: MediaItem[];
  onEdit: (step: FormStep) => void;
}

export function ReviewTables({ listing, items, onEdit }: ReviewTablesProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const fieldTexts = useListingFieldTexts(listing);
  const buildRows = (...names: (keyof typeof fieldTexts)[]): DetailRow[] =>
    names.map((name) => ({ label: t(`listing.fields.${name}`), value: fieldTexts[name] }));

  const photoCount = items.filter(({ kind }) => kind === 'photo').length;
  const mediaRows = [
    { label: t('listingForm.media.photos'), value: formatNumber(photoCount) },
    {
      label: t('listingForm.media.video'),
      value: t(`listingForm.review.${items.length > photoCount ? 'hasVideo' : 'noVideo'}`),
    },
  ];
  const contactRow = {
    label: t('listingForm.review.contactMethod'),
    value: t(`listingForm.contact.${listing.showPhone ? 'callsAndMessages' : 'messagesOnly'}`),
  };
  const sections: { step: FormStep; rows: DetailRow[]; text?: string }[] = [
    { step: 'basics', rows: buildRows('type', 'purpose', 'price') },
    {
      step: 'details',
      rows: buildRows('area', 'bedrooms', 'bathrooms'),
      text: listing.description,
    },
    { step: 'media', rows: mediaRows },
    { step: 'location', rows: buildRows('city', 'district') },
    { step: 'contact', rows: [contactRow, ...buildRows('adLicenseNumber')] },
  ];

  return sections.map(({ step, rows, text }) => {
    const label = t(`listingForm.steps.${step}`);
    const editButton = (
      <Button
        variant="ghost"
        size="small"
        icon={Pencil}
        label={t('common.edit')}
        aria-label={t('listingForm.review.editStep', { label })}
        className="-my-2.5 -me-3"
        onPress={() => onEdit(step)}
      />
    );
    return (
      <Card key={step} title={label} accessory={editButton}>
        <DetailTable rows={rows} />
        {text ? <UserText>{text}</UserText> : null}
      </Card>
    );
  });
}
