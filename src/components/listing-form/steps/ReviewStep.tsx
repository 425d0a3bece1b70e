import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FeedCardPreview } from '@/components/feed/FeedCardPreview';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useListingPreview } from '@/hooks/listing-form/useListingPreview';
import { useMediaItems } from '@/hooks/listing-form/useMediaItems';
import { getMediaIds, type ListingFormValues } from '@/lib/listing-form/schema';

import { PendingUploadsCard } from '../media/PendingUploadsCard';
import { ReviewTables } from '../review/ReviewTables';
import type { StepProps } from './StepProps';

export function ReviewStep({ listingId, serverMedia, goToStep, actions }: StepProps) {
  const { t } = useTranslation();
  const { getValues } = useFormContext<ListingFormValues>();
  const items = useMediaItems(getMediaIds(getValues()), serverMedia);
  const listing = useListingPreview(listingId, items);

  return (
    <ScrollBody actions={actions}>
      {listing && (
        <>
          <Text role="heading" variant="row" weight="bold" className="px-1">
            {t('listingForm.review.preview')}
          </Text>
          <FeedCardPreview listing={listing} />
          <PendingUploadsCard items={items} hint={t('listingForm.review.uploadHint')} />
          <ReviewTables listing={listing} items={items} onEdit={goToStep} />
        </>
      )}
    </ScrollBody>
  );
}
