import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import type { MapMarker } from '../../../src/device/MapView';
import { pointMarker } from '../../../src/map/pointMarker';
import { cadiz, emit, googleCadiz, renderMap } from './mapSteps';

jest.mock('react-native-maps', () => jest.requireActual('../libraries/reactNativeMaps'));

const pin: MapMarker = {
  key: '1',
  position: cadiz,
  label: 'Bucentaure',
  picture: <Text>Picture</Text>,
  size: 48,
};
const point = { number: 1, label: 'Point 1', position: { lat: -17, lon: 179 } };

describe('a press', () => {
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

  test.each([
    ['can be dragged when something follows it', jest.fn(), true],
    ['is fixed otherwise', undefined, false],
  ])('%s', (_, onDragEnd, isDraggable) => {
    renderMap({ markers: [pointMarker({ ...point, onDragEnd })] });

    expect(screen.getByLabelText('Point 1')).toHaveProp('draggable', isDraggable);
  });

  test('reports where it was dropped, with the longitude in range', () => {
    const onDragEnd = jest.fn();
    renderMap({ markers: [pointMarker({ ...point, onDragEnd })] });

    fireEvent(screen.getByLabelText('Point 1'), 'dragEnd', {
      nativeEvent: { coordinate: { latitude: -16, longitude: 181 } },
    });

    expect(onDragEnd).toHaveBeenCalledWith({ lat: -16, lon: -179 });
  });
});
