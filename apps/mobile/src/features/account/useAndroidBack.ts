import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button on a screen outside the navigator, where it would otherwise close the app. */
export function useAndroidBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
