import fc from 'fast-check';
import { generateWrecks } from '../../../bench/generateWrecks';
import { clusterPins, type Cluster } from '../../../src/services/pins/clusters';
import { countPins } from '../../../src/services/pins/pinQueries';
import { clustersSeenFrom, pinsAt, queryOver } from './samplePins';

const countsOf = (clusters: Cluster[]) => clusters.map(cluster => cluster.count);
const totalOf = (clusters: Cluster[]) => clusters.reduce((sum, { count }) => sum + count, 0);

test('the counts add up over several pages', async () => {
  expect(totalOf(await clusterPins(queryOver(generateWrecks(12_000)), 2))).toBe(12_000);
});

test('the counts add up wherever the wrecks lie, poles and 180th meridian included', async () => {
  const degrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  const anyPlaces = fc.array(fc.tuple(degrees(90), degrees(180)));
  const anyZoom = fc.double({ min: 0, max: 4, noNaN: true });

  await fc.assert(
    fc.asyncProperty(anyPlaces, anyZoom, async (places, zoom) => {
      expect(totalOf(await clusterPins(queryOver(pinsAt(...places)), zoom))).toBe(places.length);
    }),
    { seed: 1 },
  );
});

test('a cluster has as many members as it counts', async () => {
  const clusters = await clusterPins(queryOver(generateWrecks(500), { yearFrom: 1900 }), 1);

  const memberCounts = await Promise.all(clusters.map(cluster => countPins(cluster.members)));

  expect(memberCounts).toEqual(countsOf(clusters));
});

test('a cluster stands where most of its wrecks are', async () => {
  const pins = pinsAt([40, -1], [40, 1], [40, 1]);

  expect(await clusterPins(queryOver(pins), 3)).toMatchObject([
    { count: 3, pin: { position: { lat: 40, lon: 1 } } },
  ]);
});

test('wrecks far out of view get no marker', async () => {
  const camera = { center: { lat: 36, lon: -6 }, zoom: 8 };

  expect(await clustersSeenFrom(camera, pinsAt([50, -6], [36, 20]))).toEqual([]);
});

test('a pan keeps the same clusters', async () => {
  const pins = pinsAt([36, -6], [36.1, -6.2], [36.2, -6.4], [36.3, -6.6], [35.5, -5.6]);
  const seenFrom = async (lon: number) => {
    const clusters = await clustersSeenFrom({ center: { lat: 36, lon }, zoom: 8 }, pins);
    return clusters.map(({ count, pin }) => ({ count, pin }));
  };

  expect(await seenFrom(-6.27)).toEqual(await seenFrom(-6));
});

test('neighbours on either side of the 180th meridian join one cluster', async () => {
  const camera = { center: { lat: -17, lon: 180 }, zoom: 6 };

  const clusters = await clustersSeenFrom(camera, pinsAt([-17, 179.9], [-17, -179.9]));

  expect(countsOf(clusters)).toEqual([2]);
});
