import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useScreenBottom } from '@/hooks/useScreenBottom';

import { ActionBar } from './ActionBar';

/** Leaves room under the focused field for its error message. */
const FOCUSED_FIELD_MARGIN = 48;

/** A screen's scrolling content. The focused field and the pinned `actions` stay above the keyboard. */
export function ScrollBody({ actions, children }: PropsWithChildren<{ actions?: ReactNode }>) {
  const { inset, tabBarHeight } = useScreenBottom();
  const [actionBarHeight, setActionBarHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={actionBarHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-3 p-4" style={{ marginBottom: actions ? 0 : inset }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {actions ? (
        <KeyboardStickyView
          offset={{ opened: inset + tabBarHeight }}
          onLayout={({ nativeEvent }) => setActionBarHeight(nativeEvent.layout.height)}
        >
          <ActionBar>{actions}</ActionBar>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}
