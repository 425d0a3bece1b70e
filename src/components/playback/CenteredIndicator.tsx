import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** A translucent disc at the centre of a video. */
export function CenteredIndicator({ children }: PropsWithChildren) {
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <View className="size-16 items-center justify-center rounded-full bg-black/50">
        {children}
      </View>
    </View>
  );
}
