import { nextToDraw } from '../../src/map/nextToDraw';
import { zonePolygon } from '../../src/map/zonePolygon';

function zoneOf(name: string, points: number) {
  return zonePolygon({ id: name, name, ring: Array(points).fill({ lat: 0, lon: 0 }) });
}

const bay = zoneOf('Bay', 300);
const sound = zoneOf('Sound', 300);
const atlantic = zoneOf('Atlantic', 10_000);
const pacific = zoneOf('Pacific', 10_000);

test('small zones are drawn in one step', () => {
  const wanted = [bay, sound];

  expect(nextToDraw([], wanted)).toBe(wanted);
});

test('a second long outline waits for the next step', () => {
  expect(nextToDraw([], [atlantic, pacific])).toEqual([atlantic]);
});

test('a zone that is already drawn stays, however long its outline', () => {
  expect(nextToDraw([pacific], [atlantic, pacific])).toEqual([atlantic, pacific]);
});

test('a zone that is no longer wanted goes at once', () => {
  expect(nextToDraw([bay], [atlantic, pacific])).not.toContain(bay);
});
