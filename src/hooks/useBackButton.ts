import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While active, Android's back button calls `onBack` instead of leaving the screen. */
export function useBackButton(onBack: () => void, isActive = true) {
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isActive]);
}
