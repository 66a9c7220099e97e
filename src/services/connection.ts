import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../device/Device';
import type { Unsubscribe } from '../device/sensors';

export interface Connection {
  state: StoreApi<{ isOnline: boolean }>;
  /** Reports each fresh chance to reach the server: a reconnect, or a return to the app. */
  onChance(listener: () => void): Unsubscribe;
  close(): void;
}

export function watchConnection({ connectivity, lifecycle }: Device): Connection {
  const state = createStore(() => ({ isOnline: true }));

  return {
    state,
    onChance(listener) {
      const stopOnReturn = lifecycle.onReturn(listener);
      const stopOnReconnect = state.subscribe((now, before) => {
        if (now.isOnline && !before.isOnline) {
          listener();
        }
      });
      return () => {
        stopOnReturn();
        stopOnReconnect();
      };
    },
    close: connectivity.subscribe(isOnline => state.setState({ isOnline })),
  };
}
