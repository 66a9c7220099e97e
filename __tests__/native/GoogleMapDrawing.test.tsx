import { fireEvent, render, screen } from '@testing-library/react-native';
import type { MapViewProps } from '../../src/device/MapView';
import { pointMarker } from '../../src/map/pointMarker';
import { zonePolygon } from '../../src/map/zonePolygon';
import { GoogleMap } from '../../src/native/map/GoogleMap';

jest.mock('react-native-maps', () => jest.requireActual('./libraries/reactNativeMaps'));

const ringAtFiji = [
  { lat: -17, lon: 179 },
  { lat: -17, lon: 181 },
  { lat: -16, lon: 181 },
];
const point = { number: 1, label: 'Point 1', position: { lat: -17, lon: 179 } };

function renderMap(props: Partial<MapViewProps>) {
  const camera = { center: { lat: 0, lon: 0 }, zoom: 4 };
  render(<GoogleMap label="Map" initialCamera={camera} markers={[]} {...props} />);
}

function renderPolygon(ring = ringAtFiji) {
  renderMap({ polygons: [zonePolygon({ id: '1', name: 'Koro Sea', ring })] });
}

describe('a polygon', () => {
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

describe('a marker', () => {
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
