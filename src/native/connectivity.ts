import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../device/sensors';

export function createConnectivity(): Connectivity {
  // Otherwise iOS polls a Google host for `isInternetReachable`, which the app never reads.
  // Configuring drops every listener, so it comes before the first one.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, and that is not offline.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
