import { clsx } from 'clsx';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import SquarePlay from 'lucide-react-native/icons/square-play';
import UserRound from 'lucide-react-native/icons/user-round';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { ThemeView } from '@/components/ui/ThemeView';
import { useAppColorScheme } from '@/hooks/useThemeColors';

import { TabButton } from './TabButton';

const TABS = [
  { routeName: 'index', labelKey: 'feed', icon: SquarePlay },
  { routeName: 'search', labelKey: 'search', icon: Search },
  { routeName: 'map', labelKey: 'map', icon: MapIcon },
  { routeName: 'messages', labelKey: 'messages', icon: MessageCircle },
  { routeName: 'desk', labelKey: 'desk', icon: ClipboardCheck },
  { routeName: 'profile', labelKey: 'profile', icon: UserRound },
] as const;

/** Replaces the default tab bar, which clips Arabic labels. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const colorScheme = useAppColorScheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const focusedRoute = state.routes[state.index];
  const isFeedFocused = focusedRoute?.name === 'index';

  return (
    <ThemeView
      role="tablist"
      colorScheme={isFeedFocused ? 'dark' : colorScheme}
      className={clsx(
        'flex-row border-t px-1',
        isFeedFocused ? 'border-navy bg-navy' : 'border-border bg-card',
      )}
      style={{ paddingBottom: insets.bottom }}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        if (!route) return null;

        return (
          <TabButton
            key={route.key}
            icon={icon}
            label={t(`common.tabs.${labelKey}`)}
            badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
            isSelected={route === focusedRoute}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          />
        );
      })}
    </ThemeView>
  );
}
