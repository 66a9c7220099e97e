import type { Position } from '../positions';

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
