import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown at the end of the title's row. */
  accessory?: ReactNode;
}

export function Card({ title, accessory, children, className, ...props }: CardProps) {
  return (
    <View
      className={clsx('gap-3 rounded-2xl border border-border bg-card p-4', className)}
      {...props}
    >
      {title ? (
        <View className="flex-row items-center gap-2">
          <Text role="heading" variant="row" weight="bold" className="flex-1">
            {title}
          </Text>
          {accessory}
        </View>
      ) : null}
      {children}
    </View>
  );
}
