import { bboxClip } from '@turf/bbox-clip';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Position } from '../positions';

// Clipping leaves edges along the cuts, and a position on one of those would count as inside.
const MARGIN_DEGREES = 1e-6;

/** Its longitudes are those of its ring, and so may lie beyond ±180. */
interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function boxAround(ring: Position[]): Box {
  const latitudes = ring.map(({ lat }) => lat);
  const longitudes = ring.map(({ lon }) => lon);
  return {
    west: Math.min(...longitudes),
    south: Math.min(...latitudes),
    east: Math.max(...longitudes),
    north: Math.max(...latitudes),
  };
}

/**
 * Tells whether a position in the box lies inside the ring or on it. Turf walks the whole outline
 * for every position, so it gets only the part in the box: the smaller the box, the faster.
 */
export function insideTest(ring: Position[], { west, south, east, north }: Box) {
  const outline = ring.map(({ lat, lon }) => [lon, lat]);
  const { geometry: part } = bboxClip({ type: 'Polygon', coordinates: [outline] }, [
    west - MARGIN_DEGREES,
    south - MARGIN_DEGREES,
    east + MARGIN_DEGREES,
    north + MARGIN_DEGREES,
  ]);

  return ({ lat, lon }: Position): boolean =>
    part.type === 'Polygon' && booleanPointInPolygon([lon, lat], part);
}
