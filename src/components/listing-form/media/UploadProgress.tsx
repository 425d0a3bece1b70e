import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getUploadPercent, type MediaItem } from '@/lib/uploads/mediaItem';

const STATUS_PRECEDENCE = ['uploading', 'waiting', 'processing', 'failed'] as const;

/** The combined state and progress of `items`. Renders nothing once all of them are ready. */
export function UploadProgress({ items }: { items: MediaItem[] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [leadingItem] = STATUS_PRECEDENCE.flatMap((status) =>
    items.filter((item) => item.status === status),
  );
  if (!leadingItem) return null;

  const percent = getUploadPercent(...items);
  const label = t(`listingForm.upload.${getStatusKey(leadingItem, isOnline)}`, { percent });
  const readyCount = items.filter((item) => item.status === 'ready').length;
  const isFailed = leadingItem.status === 'failed';

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="chip" weight="semibold" color={isFailed ? 'danger' : 'primary'}>
          {label}
        </Text>
        {items.length > 1 && (
          <Text variant="caption" color="muted">
            {t('listingForm.upload.readyCount', { value: readyCount, total: items.length })}
          </Text>
        )}
      </View>
      {!isFailed && <ProgressBar progress={percent / 100} label={label} />}
    </View>
  );
}

function getStatusKey(
  { status, hasLocalCopy }: MediaItem,
  isOnline: boolean,
): MediaItem['status'] | 'offline' | 'otherDevice' {
  if (status !== 'waiting') return status;
  if (!hasLocalCopy) return 'otherDevice';
  return isOnline ? 'waiting' : 'offline';
}
