import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/ui/ToastHost';
import { i18n } from '@/i18n';
import { queryClient } from '@/lib/queryClient';
import { persistOptions } from '@/lib/queryPersistence';

import { AppearanceProvider } from './AppearanceProvider';

export function AppProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <I18nextProvider i18n={i18n}>
          <KeyboardProvider>
            <AppearanceProvider>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
              <ToastHost />
            </AppearanceProvider>
          </KeyboardProvider>
        </I18nextProvider>
      </PersistQueryClientProvider>
    </GestureHandlerRootView>
  );
}
