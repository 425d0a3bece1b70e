import { useQueries } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { buildServerItem, buildUploadItem, type MediaItem } from '@/lib/uploads/mediaItem';
import { selectNextUpload } from '@/store/useUploadStore';
import type { Media } from '@/types/api';

import { useUploads } from './useUploads';

/** Describes each id by its upload on this device, or else by its entry in `serverMedia`. */
export function useMediaItems(mediaIds: string[], serverMedia: readonly Media[] = []): MediaItem[] {
  const { files } = useAdapters();
  const userUploads = useUploads();
  const transferringId = useIsOnline() ? selectNextUpload(userUploads)?.id : undefined;
  const uploads = userUploads.filter((upload) => mediaIds.includes(upload.id));
  const fileUris = useQueries({
    queries: uploads.map(({ fileName }) => ({
      queryKey: ['fileUri', fileName],
      queryFn: () => files.getFileUri(fileName),
      networkMode: 'always' as const,
      staleTime: 'static' as const,
    })),
  });

  const items = [
    ...uploads.map((upload, index) =>
      buildUploadItem(upload, fileUris[index]?.data ?? null, upload.id === transferringId),
    ),
    ...serverMedia.map(buildServerItem),
  ];
  return mediaIds.flatMap((mediaId) => items.find((item) => item.id === mediaId) ?? []);
}
