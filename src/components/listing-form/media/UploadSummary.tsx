import { View } from 'react-native';

import type { MediaItem } from '@/lib/uploads/mediaItem';

import { MediaThumbnail } from './MediaThumbnail';
import { UploadProgress } from './UploadProgress';

/** The progress of all files and of each one, until every file is ready. */
export function UploadSummary({ items }: { items: MediaItem[] }) {
  if (items.every((item) => item.status === 'ready')) return null;

  return (
    <View className="gap-2.5">
      <UploadProgress items={items} />
      <View className="flex-row flex-wrap gap-1.5">
        {items.map((item) => (
          <MediaThumbnail key={item.id} item={item} className="size-12 rounded-lg" />
        ))}
      </View>
    </View>
  );
}
