import Geolocation from '@react-native-community/geolocation';
import type { Locator } from '../device/sensors';

// High accuracy fails with a coarse grant, and Android would wait ten minutes for a fix.
const roughFix = { enableHighAccuracy: false, timeout: 15_000, maximumAge: 60_000 };

export function createLocator(): Locator {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });

  return {
    currentPosition: () =>
      new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(
          ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
          failure => reject(new Error(failure.message)),
          roughFix,
        );
      }),
  };
}
