import { deleting, updating } from '../../cases/intents';
import { zoneAreaKm2 } from '../../geometry/zoneArea';
import { limits } from '../../limits';
import { bowTie, halfOffCadiz, offCadiz } from '../sampleShapes';
import { addingZone, MONDAY, sampleCase, TUESDAY } from './sampleCase';

function caseWithZone() {
  const sample = sampleCase();
  sample.apply(addingZone(offCadiz));
  const currentZone = () => sample.contents.allOf('zone')[0];
  const zone = currentZone();
  const halving = updating(zone, { type: 'zone', polygon: halfOffCadiz });
  return { ...sample, zone, currentZone, halving };
}

test('a new zone gets its area', () => {
  expect(caseWithZone().zone.areaKm2).toBe(zoneAreaKm2(offCadiz));
});

test('a reshaped zone is measured again', () => {
  const { apply, currentZone, halving } = caseWithZone();

  apply(halving);

  expect(currentZone().areaKm2).toBe(zoneAreaKm2(halfOffCadiz));
});

test('the later of two shapes stands, with its own area', () => {
  const { apply, zone, currentZone, halving } = caseWithZone();
  apply(halving, TUESDAY);

  apply(updating(zone, { type: 'zone', polygon: [...offCadiz].reverse() }), MONDAY);

  expect(currentZone()).toMatchObject({
    polygon: halfOffCadiz,
    areaKm2: zoneAreaKm2(halfOffCadiz),
  });
});

test("a form that only renames a zone leaves another phone's new shape", () => {
  const { apply, zone, currentZone, halving } = caseWithZone();
  apply(halving, MONDAY);

  apply(updating(zone, { type: 'zone', name: 'Reef', polygon: offCadiz }), TUESDAY);

  expect(currentZone()).toMatchObject({ name: 'Reef', polygon: halfOffCadiz });
});

test('a zone cannot be added with a refused shape', () => {
  expect(() => sampleCase().apply(addingZone(bowTie))).toThrow('crosses itself');
});

test('a zone cannot be changed to a refused shape', () => {
  const { apply, zone } = caseWithZone();

  expect(() => apply(updating(zone, { type: 'zone', polygon: bowTie }))).toThrow('crosses itself');
});

test('a zone is kept if the deleter never saw its shape', () => {
  const { apply, contents, zone, halving } = caseWithZone();
  const deletion = deleting(contents, zone);
  apply(halving);

  expect(apply(deletion, TUESDAY)).toContain('so it was kept');
});

test('a case full of zones refuses one more', () => {
  const { apply } = sampleCase();
  Array.from({ length: limits.itemsInCase.zone }, () => apply(addingZone()));

  expect(apply(addingZone())).toBe('A case holds at most 200 zones.');
});
