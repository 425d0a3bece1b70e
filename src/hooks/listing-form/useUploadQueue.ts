import { noop, useQueryClient } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { removeOrphanedUploads } from '@/lib/listing-form/localListingData';
import { refreshUpload } from '@/lib/uploads/synchronization';
import { transferUpload } from '@/lib/uploads/transferUpload';
import {
  removeUploads,
  selectNextUpload,
  type Upload,
  useUploadStore,
} from '@/store/useUploadStore';

import { useUploads } from './useUploads';

const POLL_INTERVAL_MS = 2_000;
const KEEP_AWAKE_TAG = 'uploads';

/** Drives the stored uploads for as long as the app runs, whichever screen is open. */
export function useUploadQueue(): void {
  const userUploads = useUploads();
  const uploads = useIsOnline() ? userUploads : [];
  const nextMediaId = selectNextUpload(uploads)?.id;

  useTransfer(nextMediaId);
  useScreenWakeLock(nextMediaId !== undefined);
  useStatusPolling(uploads);
  useFinishedUploadRemoval(uploads);
  useLocalCopyDeletion();
  useEffect(() => removeOrphanedUploads(), []);
}

function useTransfer(mediaId: string | undefined): void {
  const { files } = useAdapters();

  useEffect(() => {
    if (!mediaId) return;
    const controller = new AbortController();
    void transferUpload(mediaId, files, controller.signal);
    return () => controller.abort();
  }, [files, mediaId]);
}

/** A locked screen suspends the app. If the system refuses the wake lock, uploads resume later. */
function useScreenWakeLock(isActive: boolean): void {
  useEffect(() => {
    if (!isActive) return;
    const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(noop);
    return () => void activation.then(() => deactivateKeepAwake(KEEP_AWAKE_TAG)).catch(noop);
  }, [isActive]);
}

function useStatusPolling(uploads: Upload[]): void {
  const queryClient = useQueryClient();
  const hasUploads = uploads.length > 0;
  const isProcessing = uploads.some(({ status }) => status === 'processing');
  const refreshUploads = useEffectEvent((statuses: Upload['status'][]) => {
    for (const upload of uploads.filter(({ status }) => statuses.includes(status))) {
      // prefetchQuery joins a request in flight, so polls do not accumulate on a slow connection.
      void queryClient.prefetchQuery({
        queryKey: ['uploadStatus', upload.id],
        queryFn: () => refreshUpload(upload).then(() => null),
        staleTime: 0,
      });
    }
  });

  // Media can expire or be deleted while the app is closed or offline.
  useEffect(() => {
    if (hasUploads) refreshUploads(['ready', 'failed']);
  }, [hasUploads]);

  useEffect(() => {
    if (!isProcessing) return;
    const timer = setInterval(() => refreshUploads(['processing']), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isProcessing]);
}

function isFinished({ isAttached, status }: Upload): boolean {
  return isAttached && status === 'ready';
}

/** Waits for all uploads of a listing, so that its screens refresh once and not for every file. */
function useFinishedUploadRemoval(uploads: Upload[]): void {
  const queryClient = useQueryClient();
  const pendingListingIds = uploads
    .filter(({ status }) => status === 'uploading' || status === 'processing')
    .map((upload) => upload.listingId);
  const listingId = uploads.find(
    (upload) => isFinished(upload) && !pendingListingIds.includes(upload.listingId),
  )?.listingId;

  useEffect(() => {
    if (!listingId) return;
    void queryClient
      .invalidateQueries({ queryKey: ['listings'] })
      .then(() => removeUploads((upload) => upload.listingId === listingId && isFinished(upload)));
  }, [listingId, queryClient]);
}

function useLocalCopyDeletion(): void {
  const { files } = useAdapters();

  useEffect(
    () =>
      useUploadStore.subscribe((state, previousState) => {
        const keptIds = new Set(state.uploads.map(({ id }) => id));
        for (const { id, fileName } of previousState.uploads) {
          if (!keptIds.has(id)) files.deleteFile(fileName).catch(noop);
        }
      }),
    [files],
  );
}
