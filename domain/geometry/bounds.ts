import { wrapLongitude, type Position } from '../positions';

/** `west` lies from -180 up to 180. `east` is never less, so it passes 180 on a crossing. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The narrowest bounds of one or more positions: all but the widest gap between their meridians. */
export function boundsAround(positions: Position[]): Bounds {
  const latitudes = positions.map(({ lat }) => lat);
  const longitudes = positions
    .map(({ lon }) => wrapLongitude(lon))
    .sort((one, other) => one - other);

  let west = longitudes[0];
  let east = longitudes[longitudes.length - 1];
  for (let index = 1; index < longitudes.length; index++) {
    const eastAfterCrossing = longitudes[index - 1] + 360;
    if (eastAfterCrossing - longitudes[index] < east - west) {
      west = longitudes[index];
      east = eastAfterCrossing;
    }
  }
  return { west, south: Math.min(...latitudes), east, north: Math.max(...latitudes) };
}

export function isWithin({ west, south, east, north }: Bounds, { lat, lon }: Position): boolean {
  const degreesFromWest = (wrapLongitude(lon) - west + 360) % 360;
  return lat >= south && lat <= north && degreesFromWest <= east - west;
}
