import { useRef, type RefObject } from 'react';
import { Platform } from 'react-native';
import type MapView from 'react-native-maps';
import type { Camera } from '../../device/MapView';
import { toGoogleCamera } from './coordinates';

function hasArrived(camera: Camera, destination: Camera): boolean {
  const gaps = [
    camera.center.lat - destination.center.lat,
    camera.center.lon - destination.center.lon,
    camera.zoom - destination.zoom,
  ];
  return gaps.every(gap => Math.abs(gap) < 0.0001);
}

/** Sees each flight to its end, which Google's map does not always do. */
export function useFlights(map: RefObject<MapView | null>) {
  const isReady = useRef(false);
  const destination = useRef<Camera | null>(null);

  function flyTo(camera: Camera) {
    destination.current = camera;
    if (isReady.current) {
      map.current?.animateCamera(toGoogleCamera(camera));
    }
  }

  /** The map ignores a flight that is asked for before it is ready. */
  function startWaitingFlight() {
    isReady.current = true;
    if (destination.current) {
      flyTo(destination.current);
    }
  }

  /** Android stops a flight when the padding changes, as it does when a preview card opens. */
  function resumeStoppedFlight(stoppedAt: Camera, wasStoppedByUser: boolean) {
    const goal = destination.current;
    destination.current = null;
    if (Platform.OS === 'android' && goal && !wasStoppedByUser && !hasArrived(stoppedAt, goal)) {
      map.current?.animateCamera(toGoogleCamera(goal));
    }
  }

  return { isReady, flyTo, startWaitingFlight, resumeStoppedFlight };
}
