import { wrapLongitude } from '@lagan/domain/positions';
import fc from 'fast-check';
import type { Camera } from '../../../src/device/MapView';
import { cameraShowing, cameraSplitting } from '../../../src/services/pins/cameras';
import type { Pin } from '../../../src/services/pins/indexedPage';
import { clustersSeenFrom, pinsAt, queryOver } from './samplePins';

async function countsSeenFrom(camera: Camera | null, pins: Pin[]) {
  const clusters = camera ? await clustersSeenFrom(camera, pins) : [];
  return clusters.map(cluster => cluster.count);
}

async function cameraAfterTap(pins: Pin[]) {
  const [cluster] = await clustersSeenFrom({ center: pins[0].position, zoom: 2 }, pins);
  return cameraSplitting(cluster);
}

describe('the view after a tap on a cluster', () => {
  const offset = fc.integer({ min: -100, max: 100 }).map(hundredths => hundredths / 100);
  const offsets = fc.uniqueArray(fc.tuple(offset, offset), { minLength: 2, selector: String });
  const anyClump = fc
    .tuple(fc.integer({ min: -70, max: 70 }), fc.constantFrom(-6, 0, 180), offsets)
    .map(([lat, lon, steps]) =>
      pinsAt(
        ...steps.map<[number, number]>(([north, east]) => [lat + north, wrapLongitude(lon + east)]),
      ),
    );

  test('splits the cluster', async () => {
    await fc.assert(
      fc.asyncProperty(anyClump, async pins => {
        const counts = await countsSeenFrom(await cameraAfterTap(pins), pins);
        expect(counts.length).toBeGreaterThan(1);
      }),
      { seed: 1 },
    );
  });

  test('holds all of its wrecks', async () => {
    await fc.assert(
      fc.asyncProperty(anyClump, async pins => {
        const counts = await countsSeenFrom(await cameraAfterTap(pins), pins);
        expect(counts.reduce((sum, count) => sum + count, 0)).toBe(pins.length);
      }),
      { seed: 1 },
    );
  });

  test.each([
    ['on one spot', 36],
    ['ten metres apart', 36.0001],
  ])('does not exist for wrecks %s', async (_, otherLatitude) => {
    expect(await cameraAfterTap(pinsAt([36, -6], [otherLatitude, -6]))).toBeNull();
  });
});

describe('the view of all pins', () => {
  test('frames those that fit on a phone', async () => {
    const pins = pinsAt([36, -6], [50, -1]);

    expect(await countsSeenFrom(await cameraShowing(queryOver(pins)), pins)).toEqual([1, 1]);
  });

  test('goes to the busiest coast when they span the world', async () => {
    const pins = pinsAt([36, -70], [-33, 151], [-33, 151]);

    expect(await cameraShowing(queryOver(pins))).toMatchObject({ center: { lat: -33, lon: 151 } });
  });

  test('does not exist when there are none', async () => {
    expect(await cameraShowing(queryOver([]))).toBeNull();
  });
});
