import { boundsAround, isWithin } from '../geometry/bounds';
import { unwrapPath, withLegMiddles } from '../geometry/longitudes';

const onEquator = (longitudes: number[]) => longitudes.map(lon => ({ lat: 0, lon }));

test.each([
  [[], []],
  [
    [-6, -82],
    [-6, -82],
  ],
  [
    [121, -100],
    [121, 260],
  ],
  [
    [-100, 121],
    [-100, -239],
  ],
  [
    [0, 120, -120, 0],
    [0, 120, 240, 360],
  ],
])('the path %j unwraps to %j', (path, unwrapped) => {
  expect(unwrapPath(onEquator(path))).toEqual(onEquator(unwrapped));
});

test.each([
  [[5], 5, 5],
  [[10, -20, 0], -20, 10],
  [[-179, 179], 179, 181],
  [[121, -100], 121, 260],
])('the bounds around %j run from %d to %d', (longitudes, west, east) => {
  expect(boundsAround(onEquator(longitudes))).toMatchObject({ west, east });
});

test('the middles of its legs keep the bounds of a long path on the oceans that it crosses', () => {
  const sevilleToManilaByMexico = onEquator([-6, -100, 121]);

  expect(boundsAround(withLegMiddles(sevilleToManilaByMexico))).toMatchObject({
    west: 121,
    east: 354,
  });
});

test.each([
  [{ lat: 0, lon: 175 }, true],
  [{ lat: 0, lon: -175 }, true],
  [{ lat: 0, lon: -165 }, false],
  [{ lat: 11, lon: 175 }, false],
])('%j is within bounds across the 180th meridian: %p', (position, expected) => {
  expect(isWithin({ west: 170, south: -10, east: 190, north: 10 }, position)).toBe(expected);
});
