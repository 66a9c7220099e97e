import type { Bounds } from '@lagan/domain/geometry/bounds';
import { legsOf, longitudeNear, type Leg } from '@lagan/domain/geometry/longitudes';
import type { Position } from '@lagan/domain/positions';
import { positionAt, WORLD_SIZE, worldX, worldY } from './world';

/** Where a steady move is between two limits, as fractions of the move. */
function stretchBetween(from: number, to: number, low: number, high: number) {
  if (from === to) {
    return from >= low && from <= high ? { start: 0, end: 1 } : { start: 1, end: 0 };
  }
  const atLow = (low - from) / (to - from);
  const atHigh = (high - from) / (to - from);
  return { start: Math.min(atLow, atHigh), end: Math.max(atLow, atHigh) };
}

// A leg is straight on the Mercator map, so its height is measured in world units.
function partInView({ from, to }: Leg, bounds: Bounds) {
  const halfWidth = (bounds.east - bounds.west) / 2;
  const viewLon = longitudeNear((from.lon + to.lon) / 2, bounds.west + halfWidth);
  const fromY = worldY(from.lat);
  const toY = worldY(to.lat);

  const across = stretchBetween(from.lon, to.lon, viewLon - halfWidth, viewLon + halfWidth);
  const down = stretchBetween(fromY, toY, worldY(bounds.north), worldY(bounds.south));
  const start = Math.max(0, across.start, down.start);
  const end = Math.min(1, across.end, down.end);
  if (start > end) {
    return null;
  }
  const halfway = (start + end) / 2;
  const degreesAcross = to.lon - from.lon;
  const unitsDown = toY - fromY;
  return {
    middle: positionAt(worldX(from.lon + halfway * degreesAcross), fromY + halfway * unitsDown),
    length: (end - start) * Math.hypot((degreesAcross / 360) * WORLD_SIZE, unitsDown),
  };
}

/**
 * The middle of the longest straight part of a path that is in view, or null if no part is.
 * That is mostly open sea, where no port covers it.
 */
export function middleInView(path: Position[], bounds: Bounds): Position | null {
  const parts = legsOf(path).flatMap(leg => partInView(leg, bounds) ?? []);
  if (parts.length === 0) {
    return null;
  }
  return parts.reduce((longest, part) => (part.length > longest.length ? part : longest)).middle;
}
