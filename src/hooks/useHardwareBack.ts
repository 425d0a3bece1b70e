import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While the component is mounted, Android's back button calls `onBack` instead of navigating. */
export function useHardwareBack(onBack: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
