import { polygonSchema, zoneProblem } from '../geometry/polygonSchema';
import { bowTie, shape } from './sampleShapes';

function circleOf(count: number) {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return { lat: Math.sin(angle), lon: Math.cos(angle) };
  });
}

const reasonsAgainst = (input: unknown) =>
  polygonSchema.safeParse(input).error?.issues.map(({ message }) => message);

test.each([
  ['a triangle', '36 -7, 36 -6, 37 -6'],
  ['a square 100 m across', '0 0, 0 0.0009, 0.0009 0.0009, 0.0009 0'],
  ['a repeated tap', '36 -7, 36 -6, 36 -6, 37 -6'],
  ['a last tap on the first point', '36 -7, 36 -6, 37 -6, 36 -7'],
  ['a point partway along a straight side', '36 -7, 36 -6, 36.5 -6, 37 -6'],
  ['a C whose two tips lie on one meridian', '0 0, 0 3, 1 3, 1 1, 2 1, 2 3, 3 3, 3 0'],
  ['a zone across the 180th meridian', '-1 179, -1 -179, 1 -179, 1 179'],
  ['one place tapped as 180° E and as 180° W', '0 179, 0 180, 0 -180, 1 180'],
  ['a zone wider than half the Earth', '-9 0, -9 100, -9 -160, 9 -160, 9 100, 9 0'],
  ['a zone beside a pole', '89.9 0, 89.9 170, 80 90'],
  ['a notch that only a straight edge would cut', '60 -60, 60 60, 40 60, 65 0, 40 -60'],
])('%s is accepted', (_, vertices) => {
  expect(zoneProblem(shape(vertices))).toBeNull();
});

test.each([
  ['two points', 'at least 3 points', '36 -7, 36 -6'],
  ['three taps on two places', 'at least 3 points', '36 -7, 36 -6, 36 -6'],
  ['a bow tie', 'crosses itself', '36 -7, 37 -6, 36 -6, 37 -7'],
  ['a bow tie on the 180th meridian', 'crosses itself', '-1 179, 1 -179, -1 -179, 1 179'],
  ['an edge that bows through another', 'crosses itself', '60 -60, 60 60, 80 60, 65 0, 80 -60'],
  ['two loops that share a point', 'touches itself', '0 0, 1 1, 1 -1, 0 0, -1 -1, -1 1'],
  ['a point on another edge', 'touches itself', '0 0, 0 4, 2 4, 0 2, 2 0'],
  ['an edge that doubles back', 'touches itself', '0 0, 0 4, 0 2, 2 2'],
  ['a line along the equator', 'no area', '0 0, 0 1, 0 2'],
  ['a line along a meridian', 'no area', '10 5, 20 5, 40 5'],
  ['a triangle 10 m across', 'no area', '0 0, 0 0.0001, 0.0001 0'],
  ['a way round the north pole', 'pole', '80 0, 80 120, 80 -120'],
  ['a way round the south pole', 'pole', '-60 0, -60 -120, -60 120'],
  ['a point on a pole', 'pole', '90 0, 80 10, 80 20'],
  ['an edge over a pole', 'pole', '80 0, 80 180, 70 90'],
  ['an edge between opposite points', 'opposite sides', '10 20, -10 -160, 40 90'],
])('%s is refused with "%s"', (_, reason, vertices) => {
  expect(zoneProblem(shape(vertices))).toContain(reason);
});

test('100 points are accepted', () => {
  expect(zoneProblem(circleOf(100))).toBeNull();
});

test('101 points are refused', () => {
  expect(zoneProblem(circleOf(101))).toBe('A zone has at most 100 points.');
});

test('the schema gives the reason that the drawing shows', () => {
  expect(reasonsAgainst(bowTie)).toEqual([zoneProblem(bowTie)]);
});

test('a position off the Earth is refused for that alone', () => {
  expect(reasonsAgainst(shape('91 0, 80 120, 80 -120'))).toEqual([
    'A latitude lies between -90 and 90.',
  ]);
});

test.each([[null], ['a triangle'], [[null, null, null]]])('%j is no polygon', input => {
  expect(polygonSchema.safeParse(input).success).toBe(false);
});
