import { useTranslation } from 'react-i18next';

import { ScrollBody } from '@/components/ui/ScrollBody';
import { useFormMedia } from '@/hooks/listing-form/useFormMedia';

import { PendingUploadsCard } from '../media/PendingUploadsCard';
import { PhotosCard } from '../media/PhotosCard';
import { VideoCard } from '../media/VideoCard';
import type { StepProps } from './StepProps';

export function MediaStep({ userId, listingId, serverMedia, actions }: StepProps) {
  const { t } = useTranslation();
  const media = useFormMedia({ userId, listingId }, serverMedia);

  return (
    <ScrollBody actions={actions}>
      <PhotosCard media={media} />
      <VideoCard media={media} />
      <PendingUploadsCard items={media.items} hint={t('listingForm.media.backgroundHint')} />
    </ScrollBody>
  );
}
