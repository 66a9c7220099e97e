import { readCoordinate, readPosition } from '../readPositions';

test.each([
  ['36.05', 36.05],
  ['-36,05', -36.05],
  ['−36.05', -36.05],
  ['36.05° S', -36.05],
  ['s 36.05', -36.05],
  ["40° 27.18' N", 40.453],
  ['38-05-06 N', 38.085],
  ['38°05′06″N', 38.085],
  ['-0 30 00', -0.5],
  ['36 deg 3 min South', -36.05],
  ['-5e-04', -0.0005],
])('the latitude "%s" reads as %d', (typed, degrees) => {
  expect(readCoordinate(typed, 'lat')).toEqual({ ok: true, value: expect.closeTo(degrees, 9) });
});

test.each([
  ['36.5, -6.3', /Enter a latitude/],
  ['36 75', /Enter a latitude/],
  ['8.75-', /Enter a latitude/],
  ["'-8.75", /Enter a latitude/],
  ['36 -6.3', /Enter a latitude/],
  ['north', /Enter a latitude/],
  ['36.05 W', /takes N or S/],
  ['-36.05 N', /disagree/],
  ['90.5', /between -90 and 90/],
])('the latitude "%s" is refused with its cause', (typed, problem) => {
  expect(readCoordinate(typed, 'lat')).toEqual({
    ok: false,
    problem: expect.stringMatching(problem),
  });
});

test.each([
  '36.5, -6.3',
  '36.5,-6.3',
  '36.5 -6.3',
  '(36.5, -6.3)',
  '36.5 / -6.3',
  '36,5; -6,3',
  '36,5 -6,3',
  '36.5\t-6.3',
  "36° 30' N 6° 18' W",
  '36.5000° N, 6.3000° W',
  'N 36 30 W 6 18',
])('the pair "%s" reads as one position', typed => {
  expect(readPosition(typed)).toEqual({ ok: true, value: { lat: 36.5, lon: -6.3 } });
});

test('one number with a decimal comma is not taken for a pair', () => {
  expect(readPosition('36,5').ok).toBe(false);
});
