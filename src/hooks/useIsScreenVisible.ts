import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

/** Whether the screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return isFocused && isForeground;
}
