import { useSettingsSync } from '@/hooks/useSettingsSync';
import { useUploadQueue } from '@/hooks/useUploadQueue';

/** Runs the hooks that live as long as the app and draw nothing. */
export function BackgroundTasks() {
  useUploadQueue();
  useSettingsSync();
  return null;
}
