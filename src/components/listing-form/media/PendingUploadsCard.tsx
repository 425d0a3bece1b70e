import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { MediaItem } from '@/lib/uploads/mediaItem';

import { UploadProgress } from './UploadProgress';

export function PendingUploadsCard({ items, hint }: { items: MediaItem[]; hint: string }) {
  if (items.every(({ status }) => status === 'ready' || status === 'failed')) return null;

  return (
    <Card>
      <UploadProgress items={items} />
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    </Card>
  );
}
