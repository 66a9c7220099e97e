import { AppState } from 'react-native';
import type { Lifecycle } from '../device/sensors';

export const lifecycle: Lifecycle = {
  onReturn(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
