import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Photo } from '@/components/ui/Photo';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { FormMedia } from '@/hooks/listing-form/useFormMedia';

interface PhotoSheetProps {
  photoId: string;
  media: FormMedia;
  onClose: () => void;
}

/** Shows one photo larger, and reorders it without a drag. */
export function PhotoSheet({ photoId, media, onClose }: PhotoSheetProps) {
  const { t } = useTranslation();
  const index = media.photos.findIndex(({ id }) => id === photoId);
  const moves = [
    { icon: Star, label: t('listingForm.media.makeCover'), targetIndex: 0 },
    { icon: ArrowUp, label: t('listingForm.media.moveEarlier'), targetIndex: index - 1 },
    { icon: ArrowDown, label: t('listingForm.media.moveLater'), targetIndex: index + 1 },
  ].filter(({ targetIndex }) => targetIndex !== index && media.photos[targetIndex]);

  return (
    <Sheet isOpen title={t('listingForm.media.photo', { position: index + 1 })} onClose={onClose}>
      <Photo url={media.photos[index]?.thumbUrl} className="h-52 rounded-2xl" />
      <RowGroup>
        {moves.map(({ icon, label, targetIndex }) => (
          <ListRow
            key={label}
            icon={icon}
            label={label}
            trailing={null}
            onPress={() => {
              onClose();
              media.movePhoto(photoId, targetIndex);
            }}
          />
        ))}
        <ListRow
          isDestructive
          icon={Trash}
          label={t('common.remove')}
          trailing={null}
          onPress={() => {
            onClose();
            media.removeMedia(photoId);
          }}
        />
      </RowGroup>
    </Sheet>
  );
}
