import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { LISTING_LIMITS } from '@/constants/listingLimits';
import type { FormMedia } from '@/hooks/listing-form/useFormMedia';

import { AddMediaButton } from './AddMediaButton';
import { CELL_STYLE, DraggableCell } from './DraggableCell';
import { FailedUploads } from './FailedUploads';
import { PhotoSheet } from './PhotoSheet';
import { PhotoTile } from './PhotoTile';

export function PhotosCard({ media }: { media: FormMedia }) {
  const { t } = useTranslation();
  const { photos, photoPicker, movePhoto, removeMedia } = media;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const hasPhotos = photos.length > 0;
  const total = LISTING_LIMITS.maxPhotoCount;

  const addButton = (
    <AddMediaButton
      icon={ImagePlus}
      label={t('listingForm.media.addPhotos')}
      hint={hasPhotos ? undefined : t('listingForm.media.photosHint', LISTING_LIMITS)}
      isLoading={photoPicker.isPicking}
      onPress={() => photoPicker.pickMedia(total - photos.length)}
    />
  );
  const countLabel = t('listingForm.media.photoCount', { value: photos.length, total });

  return (
    <Card
      title={t('listingForm.media.photos')}
      accessory={<Badge tone="neutral" label={countLabel} />}
    >
      {hasPhotos ? (
        <>
          <View className="z-10 -m-1 flex-row flex-wrap">
            {photos.map((photo, index) => (
              <DraggableCell
                key={photo.id}
                index={index}
                cellCount={photos.length}
                onDrop={(dropIndex) => movePhoto(photo.id, dropIndex)}
              >
                <PhotoTile
                  photo={photo}
                  index={index}
                  onPress={() => setSelectedId(photo.id)}
                  onRemove={() => removeMedia(photo.id)}
                />
              </DraggableCell>
            ))}
            {photos.length < total && <View style={CELL_STYLE}>{addButton}</View>}
          </View>
          <Text variant="caption" color="muted">
            {t('listingForm.media.reorderHint')}
          </Text>
        </>
      ) : (
        addButton
      )}
      <FieldError message={photoPicker.refusalMessage} />
      <FieldError message={media.photoError} />
      <FailedUploads items={photos} onRemove={removeMedia} />
      {selectedId && (
        <PhotoSheet photoId={selectedId} media={media} onClose={() => setSelectedId(null)} />
      )}
    </Card>
  );
}
