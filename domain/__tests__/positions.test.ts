import { formatPosition, wrapLongitude } from '../positions';

test('a position shows four decimals and its hemispheres', () => {
  expect(formatPosition({ lat: 36.05, lon: -4.75 })).toBe('36.0500° N, 4.7500° W');
});

test.each([
  [181, -179],
  [-181, 179],
  [540, -180],
  [12, 12],
])('the longitude %d wraps to %d', (lon, wrapped) => {
  expect(wrapLongitude(lon)).toBe(wrapped);
});
