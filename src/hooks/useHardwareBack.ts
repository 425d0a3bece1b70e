import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While mounted and enabled, Android's back button calls `onBack` instead of navigating. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
