import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** What lies under the screen's content: a tab bar, or else the home indicator's inset. */
export function useScreenBottom(): { inset: number; tabBarHeight: number } {
  const { bottom } = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  return { inset: tabBarHeight > 0 ? 0 : bottom, tabBarHeight };
}
