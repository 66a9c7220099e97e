import { wrapLongitude, type Position } from '../positions';

/** The same meridian as `lon`, written within 180° of `reference`. It may lie beyond ±180. */
export function longitudeNear(reference: number, lon: number): number {
  return lon + 360 * Math.round((reference - lon) / 360);
}

/** Lets a path's longitudes run on past ±180, so that each leg takes the shorter way round. */
export function unwrapPath(path: Position[]): Position[] {
  const unwrapped: Position[] = [];
  for (const { lat, lon } of path) {
    unwrapped.push({ lat, lon: longitudeNear(unwrapped.at(-1)?.lon ?? lon, lon) });
  }
  return unwrapped;
}

export interface Leg {
  from: Position;
  to: Position;
}

/** A path's legs, with their longitudes unwrapped. */
export function legsOf(path: Position[]): Leg[] {
  const unwrapped = unwrapPath(path);
  return unwrapped.slice(1).map((to, index) => ({ from: unwrapped[index], to }));
}

/** A path's points alone do not tell which ocean a long leg crosses. With the middles they do. */
export function withLegMiddles(path: Position[]): Position[] {
  const middles = legsOf(path).map(({ from, to }) => ({
    lat: (from.lat + to.lat) / 2,
    lon: wrapLongitude((from.lon + to.lon) / 2),
  }));
  return [...path, ...middles];
}
