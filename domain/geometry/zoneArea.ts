import { area } from '@turf/area';
import type { Position } from '../positions';
import { RADIANS_PER_DEGREE } from './sphere';
import { zoneRing } from './zoneRing';

const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;

// The series of Snyder's "Map Projections: A Working Manual", equation 3-18.
const FIRST_TERM = WGS84_ECCENTRICITY_SQUARED / 3 + (31 / 180) * WGS84_ECCENTRICITY_SQUARED ** 2;
const SECOND_TERM = (17 / 360) * WGS84_ECCENTRICITY_SQUARED ** 2;

/** Turf measures on a sphere. At this latitude, a shape has the area that it has on WGS84. */
function authalicLatitude(lat: number): number {
  const radians = lat * RADIANS_PER_DEGREE;
  const shift = SECOND_TERM * Math.sin(4 * radians) - FIRST_TERM * Math.sin(2 * radians);
  return lat + shift / RADIANS_PER_DEGREE;
}

/** The geodesic area, rounded to 0.01 km². */
export function zoneAreaKm2(polygon: Position[]): number {
  const ring = zoneRing(polygon).map(({ lat, lon }) => [lon, authalicLatitude(lat)]);
  const squareMetres = area({ type: 'Polygon', coordinates: [ring] });
  return Number((squareMetres / 1_000_000).toFixed(2));
}
