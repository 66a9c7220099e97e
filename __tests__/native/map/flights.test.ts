import { Platform } from 'react-native';
import { nativeMap } from '../libraries/reactNativeMaps';
import { cadiz, emit, endMove, googleCadiz, renderMap, resetNativeMap } from './mapSteps';

jest.mock('react-native-maps', () => jest.requireActual('../libraries/reactNativeMaps'));

beforeEach(resetNativeMap);

describe('a flight', () => {
  const flight = [{ center: googleCadiz, zoom: 9, heading: 0, pitch: 0 }];

  async function flyToCadiz() {
    const map = renderMap();
    await emit('onMapReady');
    map.current?.flyTo({ center: cadiz, zoom: 9 });
  }

  test('waits until the map is ready', async () => {
    const map = renderMap();
    map.current?.flyTo({ center: cadiz, zoom: 9 });
    expect(nativeMap.animateCamera).not.toHaveBeenCalled();

    await emit('onMapReady');

    expect(nativeMap.animateCamera.mock.calls).toEqual([flight]);
  });

  test('that arrives is flown once', async () => {
    await flyToCadiz();

    nativeMap.getCamera.mockResolvedValue({ center: googleCadiz, zoom: 9 });
    await endMove({ isGesture: false });

    expect(nativeMap.animateCamera.mock.calls).toEqual([flight]);
  });

  test('that stops short is resumed once, and only on Android', async () => {
    await flyToCadiz();

    await endMove({ isGesture: false });
    await endMove({ isGesture: false });

    expect(nativeMap.animateCamera.mock.calls).toEqual(
      Platform.select({ android: [flight, flight], ios: [flight] }),
    );
  });

  test('that the user stops stays stopped', async () => {
    await flyToCadiz();

    await endMove({ isGesture: true });

    expect(nativeMap.animateCamera.mock.calls).toEqual([flight]);
  });
});
