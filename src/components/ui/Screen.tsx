import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export function Screen({ children, ...headerProps }: PropsWithChildren<ScreenHeaderProps>) {
  return (
    <View className="flex-1 bg-page">
      <ScreenHeader {...headerProps} />
      <OfflineBanner />
      {children}
    </View>
  );
}
