import { usePushNotifications } from '@/hooks/usePushNotifications';
import { useSettingsSync } from '@/hooks/useSettingsSync';
import { useSocketConnection } from '@/hooks/useSocketConnection';
import { useUploadQueue } from '@/hooks/useUploadQueue';

/** Runs the hooks that live as long as the app and draw nothing. */
export function BackgroundTasks() {
  useUploadQueue();
  useSettingsSync();
  useSocketConnection();
  usePushNotifications();
  return null;
}
