import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scrim } from '@/components/playback/Scrim';
import { BackButton } from '@/components/ui/BackButton';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { Text } from '@/components/ui/Text';

export const DETAILS_HEADER_HEIGHT = 60;
const FADE_TIMING = { duration: 150 };

interface DetailsHeaderProps extends PropsWithChildren {
  /** Over media the buttons float. Otherwise they sit on a band with the title. */
  isOverMedia?: boolean;
  title?: string;
}

export function DetailsHeader({ isOverMedia, title, children }: DetailsHeaderProps) {
  const insets = useSafeAreaInsets();
  const bandStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOverMedia ? 0 : 1, FADE_TIMING),
  }));

  return (
    <View
      pointerEvents={isOverMedia ? 'box-none' : 'auto'}
      className="absolute inset-x-0 top-0 z-10"
      style={{ paddingTop: insets.top }}
    >
      <FocusedStatusBar isOverDarkContent={isOverMedia} />
      <Scrim edge="top" height={insets.top * 1.5} />
      <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, bandStyle]}>
        <View className="flex-1 border-b border-border bg-card" />
      </Animated.View>
      <View
        pointerEvents="box-none"
        className="flex-row items-center gap-2 px-3"
        style={{ minHeight: DETAILS_HEADER_HEIGHT }}
      >
        <BackButton variant={isOverMedia ? 'overlay' : 'plain'} />
        <Text variant="row" weight="bold" numberOfLines={1} adjustsFontSizeToFit className="flex-1">
          {isOverMedia ? '' : title}
        </Text>
        {children}
      </View>
    </View>
  );
}
