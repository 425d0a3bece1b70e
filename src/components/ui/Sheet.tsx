import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useNavigation } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '@/hooks/useHardwareBack';

import { IconButton } from './IconButton';
import { SheetBackground, SheetHandle } from './SheetSurface';
import { Text } from './Text';

const TALL_SNAP_POINTS = ['85%'];

export interface SheetVisibility {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetVisibility, PropsWithChildren {
  title: string;
  /** A fixed height without padding, for children that bring their own bottom-sheet list. */
  isTall?: boolean;
  /** Leaves vertical drags to the children, such as a picker wheel. */
  hasOwnGestures?: boolean;
}

/**
 * A modal sheet. Its children render in a portal: they see only the root providers' contexts, and
 * receive props one render late, so the state of a text field belongs in a component inside it.
 */
export function Sheet(props: SheetProps) {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

/** Keeps VoiceOver from reading the screen behind the sheet. */
function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function OpenSheet({ title, isTall, hasOwnGestures, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const paddingBottom = Math.max(insets.bottom, keyboardHeight);
  const modalRef = useRef<BottomSheetModal>(null);
  const navigation = useNavigation();
  useHardwareBack(onClose);

  // The portal is above every screen, including one that a notification or a link opens.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // An unmounted modal slides out and then reports a dismissal, which must not close the next sheet.
  function handleDismiss(): void {
    if (modalRef.current) onClose();
  }

  const header = (
    <View className="flex-row items-center gap-2 pb-1 pe-2 ps-4">
      <Text role="heading" variant="section" className="flex-1">
        {title}
      </Text>
      <IconButton icon={X} color="muted" label={t('common.close')} onPress={onClose} />
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enableContentPanningGesture={!hasOwnGestures}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      {isTall ? (
        <View role="dialog" aria-label={title} className="flex-1" style={{ paddingBottom }}>
          {header}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View role="dialog" aria-label={title} style={{ paddingBottom }}>
            {header}
            <View className="gap-3 px-4 pb-4">{children}</View>
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}
