import { middleInView } from '../../../src/services/pins/pathInView';

const view = { west: 160, south: -10, east: 200, north: 10 };
const alongEquator = (longitudes: number[]) => longitudes.map(lon => ({ lat: 0, lon }));

test.each([
  ['that starts out of view', [100, 170], 165],
  ['across the 180th meridian', [175, -165], -175],
  ['with many short legs near its start', [161, 162, 163, 164, 174], 169],
])('a path %s is marked in the middle of its longest part in view', (_path, longitudes, lon) => {
  expect(middleInView(alongEquator(longitudes), view)?.lon).toBeCloseTo(lon);
});

test('a leg that passes outside a corner of the view is not in it', () => {
  const path = [
    { lat: 5, lon: 140 },
    { lat: 30, lon: 170 },
  ];

  expect(middleInView(path, view)).toBeNull();
});
