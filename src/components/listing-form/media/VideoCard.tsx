import Trash from 'lucide-react-native/icons/trash';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { BYTES_PER_MEGABYTE, LISTING_LIMITS } from '@/constants/listingLimits';
import type { FormMedia } from '@/hooks/listing-form/useFormMedia';
import { useFormatters } from '@/hooks/useFormatters';
import { getUploadPercent, type MediaItem } from '@/lib/uploads/mediaItem';

import { AddMediaButton } from './AddMediaButton';
import { FailedUploads } from './FailedUploads';
import { MediaThumbnail } from './MediaThumbnail';

const STATUS_COLORS = {
  waiting: 'muted',
  uploading: 'primary',
  processing: 'primary',
  ready: 'success',
  failed: 'danger',
} as const;

export function VideoCard({
  media: { video, videoError, videoPicker, removeMedia },
}: {
  media: FormMedia;
}) {
  const { t } = useTranslation();

  return (
    <Card title={t('listingForm.media.video')}>
      {video ? (
        <VideoRow video={video} onRemove={() => removeMedia(video.id)} />
      ) : (
        <AddMediaButton
          icon={Video}
          label={t('listingForm.media.addVideo')}
          hint={t('listingForm.media.videoHint', LISTING_LIMITS)}
          isLoading={videoPicker.isPicking}
          onPress={() => videoPicker.pickMedia(1)}
        />
      )}
      <FieldError message={videoPicker.refusalMessage} />
      <FieldError message={videoError} />
      {video && <FailedUploads items={[video]} onRemove={removeMedia} />}
    </Card>
  );
}

function VideoRow({ video, onRemove }: { video: MediaItem; onRemove: () => void }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const megabytes = Math.ceil(video.sizeBytes / BYTES_PER_MEGABYTE);
  const size = t('listingForm.media.size', { megabytes });

  return (
    <View className="flex-row items-center gap-3">
      <MediaThumbnail item={video} className="size-20 rounded-tile" />
      <View accessible className="flex-1">
        <Text weight="semibold" color={STATUS_COLORS[video.status]}>
          {t(`listingForm.upload.${video.status}`, { percent: getUploadPercent(video) })}
        </Text>
        <Text variant="chip" color="muted">
          {video.durationS ? `${formatDuration(video.durationS)} (${size})` : size}
        </Text>
      </View>
      <IconButton
        variant="danger"
        icon={Trash}
        label={t('listingForm.media.removeVideo')}
        onPress={() => setIsConfirmingRemoval(true)}
      />
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        title={t('listingForm.media.removeVideoTitle')}
        message={t('listingForm.media.removeVideoMessage')}
        confirmLabel={t('common.remove')}
        onConfirm={onRemove}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </View>
  );
}
