import { useSettingsSync } from '@/hooks/account/useSettingsSync';
import { usePushNotifications } from '@/hooks/chat/usePushNotifications';
import { useSocketConnection } from '@/hooks/chat/useSocketConnection';
import { useUploadQueue } from '@/hooks/listing-form/useUploadQueue';

/** Runs the hooks that live as long as the app and draw nothing. */
export function BackgroundTasks() {
  useUploadQueue();
  useSettingsSync();
  useSocketConnection();
  usePushNotifications();
  return null;
}
