import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW } from '@/constants/theme';
import { hideToast, useToastStore } from '@/store/useToastStore';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS = 3_000;
const DURATION_WITH_ACTION_MS = 6_000;

const TONE_ICONS = {
  success: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'danger' },
  offline: { icon: WifiOff, color: 'warning' },
} as const;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;

  return (
    // The toast covers the header, so a press dismisses it or, without an action, passes through.
    <View
      className="absolute inset-x-4 z-50"
      style={{ top: insets.top + 8, pointerEvents: action ? 'auto' : 'none' }}
    >
      <Animated.View key={message} entering={FadeInUp.duration(200)}>
        <Pressable
          accessible={false}
          onPress={hideToast}
          className="min-h-14 flex-row items-center gap-3 rounded-2xl border border-outline/60 bg-card py-1.5 pe-2 ps-4"
          style={FLOATING_SHADOW}
        >
          <Icon {...TONE_ICONS[tone]} />
          <Text role="alert" weight="medium" className="flex-1">
            {message}
          </Text>
          {action && (
            <Button
              variant="secondary"
              size="small"
              label={action.label}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </Pressable>
      </Animated.View>
    </View>
  );
}
