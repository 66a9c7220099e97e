import { screen } from '@testing-library/react-native';
import { nativeMap } from '../libraries/reactNativeMaps';
import {
  cadiz,
  emit,
  endMove,
  googleCadiz,
  renderMap,
  resetNativeMap,
  showLongitudes,
} from './mapSteps';

jest.mock('react-native-maps', () => jest.requireActual('../libraries/reactNativeMaps'));

beforeEach(resetNativeMap);

describe('the map', () => {
  test.each([
    ['provider', 'google'],
    ['toolbarEnabled', false],
    ['moveOnMarkerPress', false],
    ['rotateEnabled', false],
    ['pitchEnabled', false],
  ])('sets %s to %p from its first render', (prop, value) => {
    renderMap();

    expect(screen.getByLabelText('Map')).toHaveProp(prop, value);
  });

  test("keeps Google's logo clear of the app's controls", () => {
    renderMap({ padding: { top: 80, bottom: 200 } });

    expect(screen.getByLabelText('Map').props.mapPadding).toMatchObject({ top: 80, bottom: 200 });
  });

  test('ignores gestures when still', () => {
    renderMap({ isStill: true });

    expect(screen.root).toHaveProp('pointerEvents', 'none');
  });
});

describe('the viewport', () => {
  const onViewportChange = jest.fn();
  beforeEach(() => {
    onViewportChange.mockClear();
    renderMap({ onViewportChange });
  });

  test('is reported once the map is ready', async () => {
    await emit('onMapReady');

    expect(onViewportChange).toHaveBeenCalledWith({
      center: { lat: 0, lon: 0 },
      zoom: 4,
      bounds: { west: -10, south: -20, east: 10, north: 20 },
    });
  });

  test('is not reported before the map is ready', async () => {
    await endMove({ isGesture: false });

    expect(onViewportChange).not.toHaveBeenCalled();
  });

  test.each([
    ['across the 180th meridian', 170, -170, { west: 170, east: 190 }],
    ['up to the 180th meridian', 160, 180, { west: 160, east: 180 }],
    ['out to the whole world', -180, 180, { west: -180, east: 180 }],
  ])('runs west to east after a move %s', async (_move, west, east, bounds) => {
    await emit('onMapReady');

    showLongitudes(west, east);
    await endMove({ isGesture: true });

    expect(onViewportChange.mock.lastCall).toMatchObject([{ bounds }]);
  });

  test('has its centre brought back from beyond 180°', async () => {
    nativeMap.getCamera.mockResolvedValue({ center: { latitude: 0, longitude: 185 }, zoom: 4 });

    await emit('onMapReady');

    expect(onViewportChange.mock.lastCall).toMatchObject([{ center: { lon: -175 } }]);
  });

  test('is not reported when the native view has gone', async () => {
    nativeMap.getMapBoundaries.mockRejectedValue(new Error('map view is null'));

    await emit('onMapReady');

    expect(onViewportChange).not.toHaveBeenCalled();
  });
});

describe('a press', () => {
  test.each([
    ['open water', 'onPress'],
    ["a place's label", 'onPoiClick'],
  ])('on %s gives its position', async (_place, handler) => {
    const onPress = jest.fn();
    renderMap({ onPress });

    await emit(handler, { nativeEvent: { coordinate: googleCadiz } });

    expect(onPress).toHaveBeenCalledWith(cadiz);
  });
});
