import { fireEvent, screen } from '@testing-library/react-native';
import { routeLine } from '../../../src/map/routeLine';
import { zonePolygon } from '../../../src/map/zonePolygon';
import { cadiz, emit, googleCadiz, renderMap } from './mapSteps';

jest.mock('react-native-maps', () => jest.requireActual('../libraries/reactNativeMaps'));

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

describe('a polygon', () => {
  const ringAtFiji = [
    { lat: -17, lon: 179 },
    { lat: -17, lon: 181 },
    { lat: -16, lon: 181 },
  ];

  function renderPolygon(ring = ringAtFiji) {
    renderMap({ polygons: [zonePolygon({ id: '1', name: 'Koro Sea', ring })] });
  }

  test.each([0, 1, 2])('is not mounted with %d points', count => {
    renderPolygon(ringAtFiji.slice(0, count));

    expect(screen.queryByLabelText('Koro Sea')).toBeNull();
  });

  test('reaches Google with its longitudes in range', () => {
    renderPolygon();

    expect(screen.getByLabelText('Koro Sea')).toHaveProp('coordinates', [
      { latitude: -17, longitude: 179 },
      { latitude: -17, longitude: -179 },
      { latitude: -16, longitude: -179 },
    ]);
  });

  test('leaves a press inside it to the map', () => {
    renderPolygon();

    expect(screen.getByLabelText('Koro Sea')).toHaveProp('tappable', false);
  });
});
