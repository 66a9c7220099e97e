import fc from 'fast-check';
import { withPublicPosition } from '../../archive/protection';
import { unknownPosition } from './archiveClient';

function protectedAt(lat: number, lon: number) {
  return { lat, lon, positionAccuracy: 'exact', isProtected: true } as const;
}

describe("a wreck's public position", () => {
  test.each([
    { exact: [36.0499, -4.7501], rounded: [36, -4.8] },
    { exact: [0.29, 0.71], rounded: [0.3, 0.7] },
    { exact: [89.99, 179.99], rounded: [90, 180] },
    { exact: [-89.99, -179.99], rounded: [-90, -180] },
  ])('a protected site at $exact is given as $rounded', ({ exact, rounded }) => {
    const { lat, lon } = withPublicPosition(protectedAt(exact[0], exact[1]));

    expect([lat, lon]).toEqual(rounded);
  });

  test('a zero does not keep the sign of the exact position', () => {
    const { lat, lon } = withPublicPosition(protectedAt(-0.04, -0.01));

    expect([lat, lon]).toEqual([+0, +0]);
  });

  test('a rounded coordinate never has a second decimal', () => {
    const longitudes = fc.integer({ min: -180e5, max: 180e5 }).map(steps => steps / 1e5);

    fc.assert(
      fc.property(longitudes, lon => {
        expect(String(withPublicPosition(protectedAt(0, lon)).lon)).toMatch(/^-?\d+(\.\d)?$/);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('a protected wreck of unknown position stays unknown', () => {
    const wreck = { ...unknownPosition, isProtected: true };

    expect(withPublicPosition(wreck)).toEqual(wreck);
  });

  test('a wreck that is not protected keeps its position', () => {
    const wreck = { ...protectedAt(36.0499, -4.7501), isProtected: false };

    expect(withPublicPosition(wreck)).toEqual(wreck);
  });
});
