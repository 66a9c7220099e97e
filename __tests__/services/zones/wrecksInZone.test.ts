import { acrossThe180th, bowTie, offCadiz, shape } from '@lagan/domain/__tests__/sampleShapes';
import { boxAround, insideTest } from '@lagan/domain/geometry/insideRing';
import { zoneProblem } from '@lagan/domain/geometry/polygonSchema';
import { zoneRing } from '@lagan/domain/geometry/zoneRing';
import type { Position } from '@lagan/domain/positions';
import fc from 'fast-check';
import type { Pin } from '../../../src/services/pins/indexedPage';
import { wrecksInZone } from '../../../src/services/zones/wrecksInZone';
import { aPin, pinsAt, queryOver } from '../pins/samplePins';

async function pinsIn(polygon: Position[], pins: Pin[], signal?: AbortSignal): Promise<Pin[]> {
  const wrecks = await wrecksInZone({ pages: queryOver(pins).pages, polygon, signal });
  return Array.from({ length: wrecks.count }, (_, index) => wrecks.pinAt(index));
}

test('a zone lists its wrecks from every page', async () => {
  const pins = [aPin({ id: '1' }), aPin({ id: '70000', title: 'Fama' })];

  expect(await pinsIn(offCadiz, pins)).toEqual(pins);
});

test.each([
  ['east', acrossThe180th],
  ['west', shape('-1 -179, -1 179, 1 179, 1 -179')],
])(
  'a zone drawn %s over the 180th meridian holds 179.5° E and 179.5° W, and not 0°',
  async (_, zone) => {
    const [east, west, greenwich] = pinsAt([0, 179.5], [0, -179.5], [0, 0]);

    expect(await pinsIn(zone, [east, west, greenwich])).toEqual([east, west]);
  },
);

test.each([
  ['on a vertex', '0 0, 0 2, 2 2', 2, 2],
  ['on an edge', '0 0, 0 2, 2 2', 0, 1],
  ['on an edge along a meridian', '36 -7, 36 -6, 37 -6, 37 -7', 36.3, -7],
  ['under the bow of a long northern edge', '45 -45, 45 45, 0 0', 54, 0],
  ['further north than the map shows', '86 0, 86 40, 89 20', 87, 20],
  [
    'on the second lap of a spiral',
    '0 0, 5 120, 10 -120, 15 0, 15 40, 18 40, 18 0, 13 -120, 8 120, 3 0',
    17,
    20,
  ],
])('a wreck %s is inside', async (_, vertices, lat, lon) => {
  expect(await pinsIn(shape(vertices), pinsAt([lat, lon]))).toHaveLength(1);
});

test.each([
  ['in the bounding box only', '0 0, 0 2, 2 2', 1.5, 0.5],
  ['in the mouth of a C', '0 0, 0 4, 1 4, 1 1, 3 1, 3 4, 4 4, 4 0', 2, 2],
  ['under the bow of a long southern edge', '45 -45, 45 45, 80 0', 54, 0],
])('a wreck %s is outside', async (_, vertices, lat, lon) => {
  expect(await pinsIn(shape(vertices), pinsAt([lat, lon]))).toEqual([]);
});

test.each([
  ['no points', []],
  ['crossed edges', bowTie],
])('a shape with %s holds no wrecks', async (_, polygon) => {
  expect(await pinsIn(polygon, [aPin()])).toEqual([]);
});

test('an abandoned search rejects', async () => {
  const controller = new AbortController();
  const search = pinsIn(offCadiz, [aPin()], controller.signal);

  controller.abort();

  await expect(search).rejects.toThrow('abandoned');
});

function pinsInWholeRing(polygon: Position[], pins: Pin[]): Pin[] {
  const ring = zoneRing(polygon);
  const isInside = insideTest(ring, boxAround(ring));
  return pins.filter(({ position: { lat, lon } }) =>
    [-360, 0, 360].some(turn => isInside({ lat, lon: lon + turn })),
  );
}

test('any zone lists the wrecks that testing each against its whole ring finds', async () => {
  const degrees = (limit: number) =>
    fc.noBias(fc.integer({ min: -limit * 1000, max: limit * 1000 })).map(value => value / 1000);
  const anyPosition = fc.record({ lat: degrees(80), lon: degrees(180) });
  const anyZone = fc
    .array(anyPosition, { minLength: 3, maxLength: 7 })
    .filter(polygon => zoneProblem(polygon) === null);
  const anyPins = fc
    .array(fc.tuple(degrees(80), degrees(180)), { minLength: 50, maxLength: 50 })
    .map(places => pinsAt(...places));

  const property = fc.asyncProperty(anyZone, anyPins, async (zone, pins) => {
    expect(await pinsIn(zone, pins)).toEqual(pinsInWholeRing(zone, pins));
  });

  await fc.assert(property, { seed: 1804 });
});
