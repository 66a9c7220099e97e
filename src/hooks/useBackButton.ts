import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While active, Android's back button calls `onBack` instead of leaving the screen. */
export function useBackButton(onBack: () => void, isActive = true) {
  // Android asks the newest listener first, so a render must not subscribe again.
  const goBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
