import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import type { MapHandle, MapMarker, MapViewProps } from '../../src/device/MapView';
import { routeLine } from '../../src/map/routeLine';
import { GoogleMap } from '../../src/native/map/GoogleMap';
import { nativeMap } from './libraries/reactNativeMaps';

jest.mock('react-native-maps', () => jest.requireActual('./libraries/reactNativeMaps'));

const cadiz = { lat: 36.5, lon: -6.25 };
const googleCadiz = { latitude: 36.5, longitude: -6.25 };
const pin: MapMarker = {
  key: '1',
  position: cadiz,
  label: 'Bucentaure',
  picture: <Text>Picture</Text>,
  size: 48,
};

function renderMap(props: Partial<MapViewProps> = {}) {
  const map = createRef<MapHandle>();
  const camera = { center: { lat: 0, lon: 0 }, zoom: 4 };
  render(<GoogleMap ref={map} label="Map" initialCamera={camera} markers={[]} {...props} />);
  return map;
}

async function emit(handler: string, ...values: unknown[]) {
  await act(async () => screen.getByLabelText('Map').props[handler](...values));
}

async function endMove({ isGesture }: { isGesture: boolean }) {
  await emit('onRegionChangeComplete', {}, { isGesture });
}

function showLongitudes(west: number, east: number) {
  nativeMap.getMapBoundaries.mockResolvedValue({
    southWest: { latitude: -20, longitude: west },
    northEast: { latitude: 20, longitude: east },
  });
}

beforeEach(() => {
  nativeMap.animateCamera.mockClear();
  nativeMap.getCamera.mockResolvedValue({ center: { latitude: 0, longitude: 0 }, zoom: 4 });
  showLongitudes(-10, 10);
});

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

  test('on a marker reaches that marker', () => {
    const onPress = jest.fn();
    renderMap({ markers: [{ ...pin, onPress }] });

    fireEvent.press(screen.getByLabelText('Bucentaure'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('that bubbles up from a marker is not a press on the map', async () => {
    const onPress = jest.fn();
    renderMap({ onPress });

    await emit('onPress', { nativeEvent: { action: 'marker-press', coordinate: googleCadiz } });

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('a marker', () => {
  test('is centred on its position', () => {
    renderMap({ markers: [pin] });

    expect(screen.getByLabelText('Bucentaure').props).toMatchObject({
      coordinate: googleCadiz,
      anchor: { x: 0.5, y: 0.5 },
    });
  });

  test('is redrawn only until its picture is laid out', () => {
    renderMap({ markers: [pin] });
    expect(screen.getByLabelText('Bucentaure')).toHaveProp('tracksViewChanges', true);

    fireEvent(screen.getByText('Picture'), 'layout');

    expect(screen.getByLabelText('Bucentaure')).toHaveProp('tracksViewChanges', false);
  });
});

describe('a line', () => {
  const route = { id: '1', title: 'Indies fleet', points: [cadiz, { lat: 23, lon: -82 }] };

  function pressLine(onPress: () => void) {
    const event = { stopPropagation: jest.fn() };
    renderMap({ lines: [routeLine({ ...route, onPress })] });
    fireEvent.press(screen.getByTestId('touch band'), event);
    return event;
  }

  test('runs through its points', () => {
    renderMap({ lines: [routeLine(route)] });

    expect(screen.getByLabelText('Indies fleet')).toHaveProp('coordinates', [
      googleCadiz,
      { latitude: 23, longitude: -82 },
    ]);
  });

  test('of one point is not drawn', () => {
    renderMap({ lines: [routeLine({ ...route, points: [cadiz] })] });

    expect(screen.queryByLabelText('Indies fleet')).toBeNull();
  });

  test('that acts is tappable across the width of a thumb', () => {
    renderMap({ lines: [routeLine({ ...route, onPress: jest.fn() })] });

    expect(screen.getByTestId('touch band').props).toMatchObject({
      tappable: true,
      strokeWidth: 48,
    });
  });

  test('that does not act leaves presses to the map', () => {
    renderMap({ lines: [routeLine(route)] });

    expect(screen.queryByTestId('touch band')).toBeNull();
  });

  test('gets its press', () => {
    const onPress = jest.fn();

    pressLine(onPress);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('keeps its press from bubbling up to the map', () => {
    const event = pressLine(jest.fn());

    expect(event.stopPropagation).toHaveBeenCalled();
  });

  test('has its press ignored when Android also sends it to the map', async () => {
    const onPress = jest.fn();
    renderMap({ onPress });

    await emit('onPress', { nativeEvent: { action: 'polyline-press', coordinate: googleCadiz } });

    expect(onPress).not.toHaveBeenCalled();
  });
});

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
