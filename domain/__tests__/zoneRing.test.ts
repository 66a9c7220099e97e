import { boxAround } from '../geometry/insideRing';
import { zoneRing } from '../geometry/zoneRing';
import { acrossThe180th, offCadiz, shape } from './sampleShapes';

test('a ring passes through every vertex', () => {
  expect(zoneRing(offCadiz)).toEqual(expect.arrayContaining(offCadiz));
});

test('a ring ends where it starts', () => {
  expect(zoneRing(offCadiz).at(-1)).toEqual(offCadiz[0]);
});

test('a long edge bows towards the pole, as its great circle does', () => {
  const ring = zoneRing(shape('45 -45, 45 45, 0 0'));

  expect(boxAround(ring).north).toBeCloseTo(54.7356, 4);
});

test('a ring crosses the 180th meridian the short way', () => {
  expect(boxAround(zoneRing(acrossThe180th))).toMatchObject({
    west: expect.closeTo(179),
    east: expect.closeTo(181),
  });
});

test('a repeated tap changes nothing', () => {
  expect(zoneRing(offCadiz.flatMap(vertex => [vertex, vertex]))).toEqual(zoneRing(offCadiz));
});

test('no vertices make an empty ring', () => {
  expect(zoneRing([])).toEqual([]);
});

test.each([
  ['one point', '36 -7'],
  ['two points', '36 -7, 37 -6'],
  ['an edge between opposite points', '10 20, -10 -160, 40 90'],
  ['an edge over a pole', '80 0, 80 180, 70 90'],
  ['a way round a pole', '80 0, 80 120, 80 -120'],
])('%s can still be drawn', (_, vertices) => {
  const coordinates = zoneRing(shape(vertices)).flatMap(({ lat, lon }) => [lat, lon]);

  expect(coordinates.every(Number.isFinite)).toBe(true);
});
