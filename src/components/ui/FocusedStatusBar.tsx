import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { useAppColorScheme } from '@/hooks/useThemeColors';

/** Screens stay mounted behind each other, so only the focused one sets the status bar. */
export function FocusedStatusBar({ isOverDarkContent }: { isOverDarkContent?: boolean }) {
  const isFocused = useIsFocused();
  const isDarkTheme = useAppColorScheme() === 'dark';
  return isFocused ? (
    <StatusBar style={isOverDarkContent || isDarkTheme ? 'light' : 'dark'} />
  ) : null;
}
