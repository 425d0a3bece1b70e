import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { getUploadPercent, type MediaItem } from '@/lib/uploads/mediaItem';

/** A photo or a video's poster under the state of its upload. `className` gives it a size. */
export function MediaThumbnail({ item, className }: { item: MediaItem; className: string }) {
  const pendingClassName = item.status === 'failed' ? 'bg-danger/80' : 'bg-navy/60';

  return (
    <View aria-hidden className={clsx('overflow-hidden bg-navy', className)}>
      {item.thumbUrl ? (
        <Photo url={item.thumbUrl} blurhash={item.blurhash} className="absolute inset-0" />
      ) : null}
      <View
        className={clsx(
          'flex-1 items-center justify-center',
          item.status === 'ready' ? 'bg-navy/0' : pendingClassName,
        )}
      >
        {item.kind === 'video' && !item.thumbUrl && <Icon icon={Video} size={16} color="gold" />}
        <StatusIndicator item={item} />
      </View>
    </View>
  );
}

function StatusIndicator({ item }: { item: MediaItem }) {
  const { t } = useTranslation();

  if (item.status === 'ready') {
    return item.kind === 'video' && <Icon icon={Play} color="on-navy" isFilled />;
  }
  if (item.status === 'failed') return <Icon icon={CircleAlert} size={24} color="on-primary" />;
  if (item.status === 'processing') return <Spinner color="on-navy" />;
  if (item.status === 'waiting' && item.receivedBytes === 0) {
    return <Icon icon={Clock} color="on-navy" />;
  }
  return (
    <Text variant="chip" weight="bold" color="on-navy" numberOfLines={1}>
      {t('listingForm.upload.percent', { percent: getUploadPercent(item) })}
    </Text>
  );
}
