import type { Bounds } from '@lagan/domain/geometry/bounds';
import { legsOf, longitudeNear, type Leg } from '@lagan/domain/geometry/longitudes';
import type { Position } from '@lagan/domain/positions';
import { positionAt, worldX, worldY } from './world';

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
function middleOfLegInView({ from, to }: Leg, bounds: Bounds): Position | null {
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
  const middle = (start + end) / 2;
  return positionAt(
    worldX(from.lon + middle * (to.lon - from.lon)),
    fromY + middle * (toY - fromY),
  );
}

/** A position about halfway along the part of a path that is in view, or null if none is. */
export function middleInView(path: Position[], bounds: Bounds): Position | null {
  const middles = legsOf(path).flatMap(leg => middleOfLegInView(leg, bounds) ?? []);
  return middles[Math.floor(middles.length / 2)] ?? null;
}
