import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back gesture call `onBack`, for steps that are not routes. */
export function useAndroidBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
