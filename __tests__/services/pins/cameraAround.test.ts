import { isWithin } from '@lagan/domain/geometry/bounds';
import fc from 'fast-check';
import { viewportOf } from '../../../dev/stand-ins/MemoryMapView';
import { cameraAround } from '../../../src/services/pins/cameras';

const frame = { width: 380, height: 690 };
const cadiz = { lat: 36.5, lon: -6.25 };

test('the view holds every position', () => {
  const position = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });

  fc.assert(
    fc.property(fc.array(position, { minLength: 1 }), positions => {
      const { bounds } = viewportOf(cameraAround(positions, frame));
      expect(positions.filter(each => !isWithin(bounds, each))).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('Manila and Acapulco are framed across the Pacific', () => {
  const { center } = cameraAround(
    [
      { lat: 15, lon: 120 },
      { lat: 17, lon: -100 },
    ],
    frame,
  );

  expect(center.lon).toBeCloseTo(-170);
});

test.each([[[cadiz]], [[cadiz, cadiz]]])('one spot, %j, is shown in its region', positions => {
  expect(cameraAround(positions, frame)).toEqual({ center: cadiz, zoom: 6 });
});
