import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A card of rows. Its border colour shows through the gaps as dividers. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View className="gap-2">
      {title ? (
        <Text role="heading" variant="chip" weight="semibold" color="muted" className="px-1">
          {title}
        </Text>
      ) : null}
      <View className="gap-px overflow-hidden rounded-2xl border border-border bg-border">
        {children}
      </View>
    </View>
  );
}
