import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useScreenBottom } from '@/hooks/useScreenBottom';

/** A row of buttons pinned to the bottom of a screen. */
export function ActionBar({ children }: PropsWithChildren) {
  const { inset } = useScreenBottom();

  return (
    <View className="border-t border-border bg-card" style={{ paddingBottom: inset }}>
      <View className="flex-row items-center gap-3 px-4 py-3">{children}</View>
    </View>
  );
}
