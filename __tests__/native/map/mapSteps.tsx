import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { MapHandle, MapViewProps } from '../../../src/device/MapView';
import { GoogleMap } from '../../../src/native/map/GoogleMap';
import { nativeMap } from '../libraries/reactNativeMaps';

export const cadiz = { lat: 36.5, lon: -6.25 };
export const googleCadiz = { latitude: 36.5, longitude: -6.25 };

export function renderMap(props: Partial<MapViewProps> = {}) {
  const map = createRef<MapHandle>();
  const camera = { center: { lat: 0, lon: 0 }, zoom: 4 };
  render(<GoogleMap ref={map} label="Map" initialCamera={camera} markers={[]} {...props} />);
  return map;
}

export async function emit(handler: string, ...values: unknown[]) {
  await act(async () => screen.getByLabelText('Map').props[handler](...values));
}

export async function endMove({ isGesture }: { isGesture: boolean }) {
  await emit('onRegionChangeComplete', {}, { isGesture });
}

export function showLongitudes(west: number, east: number) {
  nativeMap.getMapBoundaries.mockResolvedValue({
    southWest: { latitude: -20, longitude: west },
    northEast: { latitude: 20, longitude: east },
  });
}

export function resetNativeMap() {
  nativeMap.animateCamera.mockClear();
  nativeMap.getCamera.mockResolvedValue({ center: { latitude: 0, longitude: 0 }, zoom: 4 });
  showLongitudes(-10, 10);
}
