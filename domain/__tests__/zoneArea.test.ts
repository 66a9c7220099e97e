import { zoneAreaKm2 } from '../geometry/zoneArea';
import { offCadiz, shape } from './sampleShapes';

test.each([
  [
    '1 km across on the equator',
    1.0,
    '-0.004522 -8.004492, -0.004522 -7.995508, 0.004522 -7.995508, 0.004522 -8.004492',
  ],
  [
    '1 km across at 36° N',
    1.0,
    '35.995494 -8.005545, 35.995494 -7.994455, 36.004506 -7.994454, 36.004506 -8.005546',
  ],
  [
    '1 km across at 60° N',
    1.0,
    '59.995512 -8.008959, 59.995512 -7.991041, 60.004488 -7.991038, 60.004488 -8.008962',
  ],
  [
    '1 km across at 78° N',
    1.0,
    '77.995521 -8.021526, 77.995521 -7.978474, 78.004478 -7.978458, 78.004478 -8.021542',
  ],
  [
    '50 km across on the equator',
    2500.013,
    '-0.226092 -8.22458, -0.226092 -7.77542, 0.226092 -7.77542, 0.226092 -8.22458',
  ],
  [
    '50 km across at 36° N',
    2500.013,
    '35.774368 -8.276488, 35.774368 -7.723512, 36.224982 -7.721935, 36.224982 -8.278065',
  ],
  [
    '50 km across at 60° N',
    2500.012,
    '59.77485 -8.445011, 59.77485 -7.554989, 60.223622 -7.548921, 60.223622 -8.451079',
  ],
  [
    '50 km across at 78° N',
    2500.013,
    '77.774054 -9.057156, 77.774054 -6.942844, 78.221825 -6.903261, 78.221825 -9.096739',
  ],
  ['that is a sliver of Biscay', 3922.685, '43.8 -8.5, 47.2 -2.8, 47.1 -2.7'],
  [
    'between Miami, San Juan and Bermuda',
    1145170.395,
    '25.7617 -80.1918, 18.4655 -66.1057, 32.3078 -64.7505',
  ],
  ['over the North Atlantic', 7327843.225, '35 -65, 35 -15, 58 -15, 55 -50'],
  [
    'on the 180th meridian at Fiji',
    2500.013,
    '-17.22576 179.764944, -17.22576 -179.764944, -16.773965 -179.765507, -16.773965 179.765507',
  ],
])('a zone %s measures within 0.05%% of its %d km² on WGS84', (_, trueArea, vertices) => {
  expect(Math.abs(zoneAreaKm2(shape(vertices)) / trueArea - 1)).toBeLessThan(0.0005);
});

test('an area is rounded to 0.01 km²', () => {
  expect(zoneAreaKm2(shape('0 0, 0 0.01, 0.01 0.01, 0.01 0'))).toBe(1.23);
});

test('a zone has the same area whichever way round it is drawn', () => {
  expect(zoneAreaKm2([...offCadiz].reverse())).toBe(zoneAreaKm2(offCadiz));
});

test.each([0, 1, 2])('a shape of %i points has no area', count => {
  expect(zoneAreaKm2(offCadiz.slice(0, count))).toBe(0);
});
