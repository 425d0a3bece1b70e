import * as Haptics from 'expo-haptics';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { getUploadPercent, type MediaItem } from '@/lib/uploads/mediaItem';

import { DRAG_DELAY_MS } from './DraggableCell';
import { MediaThumbnail } from './MediaThumbnail';

/** Shorter than the drag delay, because the start of a drag cancels the press. */
const HAPTIC_DELAY_MS = DRAG_DELAY_MS - 30;

interface PhotoTileProps {
  photo: MediaItem;
  index: number;
  onPress: () => void;
  onRemove: () => void;
}

export function PhotoTile({ photo, index, onPress, onRemove }: PhotoTileProps) {
  const { t } = useTranslation();
  const label = t('listingForm.media.photo', { position: index + 1 });
  const status = t(`listingForm.upload.${photo.status}`, { percent: getUploadPercent(photo) });

  return (
    <View>
      <Pressable
        role="button"
        aria-label={`${label}: ${status}`}
        className="active:opacity-80"
        delayLongPress={HAPTIC_DELAY_MS}
        onLongPress={() => Haptics.selectionAsync()}
        onPress={onPress}
      >
        <MediaThumbnail item={photo} className="aspect-square rounded-tile" />
        {index === 0 && (
          <Badge
            tone="gold"
            label={t('listingForm.media.cover')}
            className="absolute bottom-1.5 start-1.5"
          />
        )}
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('listingForm.media.removeItem', { label })}
        className="absolute -end-1 -top-1 size-11 items-center justify-center active:opacity-70"
        onPress={onRemove}
      >
        <View className="size-6 items-center justify-center rounded-full bg-black/60">
          <Icon icon={X} size={14} color="on-navy" strokeWidth={2.5} />
        </View>
      </Pressable>
    </View>
  );
}
