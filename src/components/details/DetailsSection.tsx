import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function DetailsSection({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View className="gap-3 bg-card p-4">
      {title ? (
        <Text role="heading" variant="section">
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
