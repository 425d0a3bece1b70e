import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { LISTING_LIMITS } from '@/constants/listingLimits';
import type { MediaItem } from '@/lib/uploads/mediaItem';
import { requeueUpload } from '@/store/useUploadStore';

interface FailedUploadsProps {
  /** Photos first, since a photo is named by its position. */
  items: MediaItem[];
  onRemove: (mediaId: string) => void;
}

/** Says why each failed item of `items` failed, with Retry and Remove. */
export function FailedUploads({ items, onRemove }: FailedUploadsProps) {
  const { t } = useTranslation();

  return items.map((item, index) => {
    if (!item.errorCode) return null;
    const label = t(`listingForm.media.${item.kind}`, { position: index + 1 });

    return (
      <View key={item.id} className="rounded-xl bg-danger-tint px-3 pb-1 pt-3">
        <Text variant="chip" weight="bold">
          {label}
        </Text>
        <Text role="alert" variant="chip" color="danger">
          {t(`listingForm.upload.errors.${item.errorCode}`, LISTING_LIMITS)}
        </Text>
        <View className="flex-row flex-wrap justify-end gap-x-1 py-1">
          <Button
            variant="dangerTint"
            icon={Trash}
            size="small"
            label={t('common.remove')}
            aria-label={t('listingForm.media.removeItem', { label })}
            onPress={() => onRemove(item.id)}
          />
          {item.hasLocalCopy && (
            <Button
              size="small"
              icon={RotateCw}
              label={t('common.retry')}
              aria-label={t('listingForm.media.retryItem', { label })}
              onPress={() => requeueUpload(item.id)}
            />
          )}
        </View>
      </View>
    );
  });
}
