import { findPin } from '../../../src/services/pins/indexedPage';
import type { MapFilter } from '../../../src/services/pins/mapFilter';
import { countPins, listPins } from '../../../src/services/pins/pinQueries';
import { areaWithin } from '../../../src/services/pins/world';
import { aPin, pinsAt, queryOver } from './samplePins';

const pins = [
  aPin({ id: '1', title: 'Roman', countryCode: 'IT', period: { from: -50, to: -20 } }),
  aPin({ id: '2', title: 'Galleon', countryCode: 'ES', period: { from: 1600, to: 1650 } }),
  aPin({ id: '5000', title: 'Steamer', countryCode: 'PT', period: { from: 1917, to: 1917 } }),
  aPin({ id: '5001', title: 'Undated', countryCode: 'ES', isApproximate: true }),
];

test('a pin comes out of the index as it went in', async () => {
  expect(await listPins(queryOver(pins))).toEqual(pins);
});

test('a pin is found by its record id', () => {
  expect(findPin(queryOver(pins).pages, '5000')?.title).toBe('Steamer');
});

test('a record that has no pin is not found', () => {
  expect(findPin(queryOver(pins).pages, '3')).toBeNull();
});

test.each<[Partial<MapFilter>, string[]]>([
  [{ countryCodes: ['ES'] }, ['Galleon', 'Undated']],
  [{ countryCodes: ['IT', 'PT'] }, ['Roman', 'Steamer']],
  [{ yearFrom: 1650 }, ['Galleon', 'Steamer']],
  [{ yearTo: 1600 }, ['Roman', 'Galleon']],
  [{ yearFrom: 1610, yearTo: 1620 }, ['Galleon']],
  [{ yearFrom: -20, yearTo: 100 }, ['Roman']],
  [{ countryCodes: ['ES'], yearFrom: 1900 }, []],
  [{ types: ['route'] }, []],
  [{ types: ['route', 'wreck'] }, ['Roman', 'Galleon', 'Steamer', 'Undated']],
])('the filter %j leaves %j', async (filter, titles) => {
  const found = await listPins(queryOver(pins, filter));

  expect(found.map(pin => pin.title)).toEqual(titles);
});

test('an area across the 180th meridian holds the pins on both sides', async () => {
  const query = queryOver(pinsAt([-17, 179.5], [-17, 180], [-17, -179.5], [-17, 0]));
  const area = areaWithin({ west: 179, south: -18, east: 181, north: -16 });

  const found = await listPins({ ...query, area });

  expect(found.map(pin => pin.position.lon)).toEqual([179.5, 180, -179.5]);
});

test('an area holds the pins on its very edges', async () => {
  const query = queryOver(pinsAt([36.1, -6.7], [37.3, -5.9]));
  const area = areaWithin({ west: -6.7, south: 36.1, east: -5.9, north: 37.3 });

  expect(await countPins({ ...query, area })).toBe(2);
});

test('an abandoned query gives no answer', async () => {
  const controller = new AbortController();
  const counting = countPins({ ...queryOver(pins), signal: controller.signal });

  controller.abort();

  await expect(counting).rejects.toThrow('abandoned');
});
