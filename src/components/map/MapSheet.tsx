import BottomSheet from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetBackground, SheetHandle } from '@/components/ui/SheetSurface';
import { FLOATING_SHADOW } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/useHardwareBack';

const SHEET_STYLE = { ...FLOATING_SHADOW, borderTopLeftRadius: 24, borderTopRightRadius: 24 };

interface MapSheetProps extends PropsWithChildren {
  /** The height from which it can be dragged to full height. Without it, it fits its content. */
  collapsedHeight?: number;
  onClose: () => void;
}

function HardwareBackHandler({ onBack }: { onBack: () => void }) {
  useHardwareBack(onBack);
  return null;
}

/** A sheet that leaves the map above it usable. */
export function MapSheet({ collapsedHeight, onClose, children }: MapSheetProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const snapPoints = useMemo(
    () => (collapsedHeight ? [collapsedHeight, '100%'] : undefined),
    [collapsedHeight],
  );

  return (
    <>
      {isFocused && <HardwareBackHandler onBack={onClose} />}
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        enableDynamicSizing={!snapPoints}
        snapPoints={snapPoints}
        topInset={insets.top}
        style={SHEET_STYLE}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        {children}
      </BottomSheet>
    </>
  );
}
