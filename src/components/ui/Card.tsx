import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';

export function Card({ title, children, className, ...props }: ViewProps & { title?: string }) {
  return (
    <View
      className={clsx('gap-3 rounded-2xl border border-border bg-card p-4', className)}
      {...props}
    >
      {title ? (
        <Text role="heading" variant="row" weight="bold">
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
