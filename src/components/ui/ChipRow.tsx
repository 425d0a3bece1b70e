import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

/** A single line of chips that scrolls from edge to edge. */
export function ChipRow({ children, className }: PropsWithChildren<{ className?: string }>) {
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow items-center gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
