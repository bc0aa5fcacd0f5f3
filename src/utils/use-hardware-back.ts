import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button outside the navigator. With no `onBack`, it leaves the app. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
