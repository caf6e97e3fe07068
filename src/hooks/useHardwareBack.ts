import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Replaces the default action of Android's Back button with `onBack` while `isEnabled`. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isEnabled]);
}
