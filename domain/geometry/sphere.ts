import type { Position } from '../positions';

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** About 6 cm, in Earth radii. Anything closer counts as touching, whatever rounding did to it. */
const HAIR = 1e-8;

/** A direction from the Earth's centre, with `z` towards the north pole. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** The shorter way between two points along their great circle. */
export interface Arc {
  from: Vector;
  to: Vector;
  /** Stands at a right angle to the great circle, on the left of the way. */
  normal: Vector;
}

export function vectorOf({ lat, lon }: Position): Vector {
  const distanceFromAxis = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: distanceFromAxis * Math.cos(lon * RADIANS_PER_DEGREE),
    y: distanceFromAxis * Math.sin(lon * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

function dot(one: Vector, other: Vector): number {
  return one.x * other.x + one.y * other.y + one.z * other.z;
}

function cross(one: Vector, other: Vector): Vector {
  return {
    x: one.y * other.z - one.z * other.y,
    y: one.z * other.x - one.x * other.z,
    z: one.x * other.y - one.y * other.x,
  };
}

function sum(one: Vector, other: Vector): Vector {
  return { x: one.x + other.x, y: one.y + other.y, z: one.z + other.z };
}

/** Longitudes count from `from`, so an unwrapped one stays unwrapped and a meridian stays exact. */
export function greatCircleMiddle(from: Position, to: Position): Position {
  const start = vectorOf({ lat: from.lat, lon: 0 });
  const end = vectorOf({ lat: to.lat, lon: to.lon - from.lon });
  const { x, y, z } = sum(start, end);
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lon: from.lon + Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}

export function arcBetween(from: Vector, to: Vector): Arc {
  const { x, y, z } = cross(from, to);
  const length = Math.hypot(x, y, z);
  return { from, to, normal: { x: x / length, y: y / length, z: z / length } };
}

/** Between opposite points, no way round the Earth is the shorter one. */
export function joinsOpposites({ from, to }: Arc): boolean {
  const { x, y, z } = sum(from, to);
  return Math.hypot(x, y, z) < HAIR;
}

/** 1 to the left of the arc's great circle, -1 to its right, and 0 on it. */
function sideOf({ normal }: Arc, point: Vector): number {
  const distance = dot(normal, point);
  if (distance > HAIR) {
    return 1;
  }
  return distance < -HAIR ? -1 : 0;
}

export function liesOn(arc: Arc, point: Vector): boolean {
  return (
    sideOf(arc, point) === 0 &&
    dot(cross(arc.from, point), arc.normal) > -HAIR &&
    dot(cross(point, arc.to), arc.normal) > -HAIR
  );
}

/** Great circles meet twice. The last two checks tell that both arcs hold the same meeting. */
export function arcsCross(one: Arc, other: Arc): boolean {
  const side = sideOf(one, other.from);
  return (
    side !== 0 &&
    sideOf(one, other.to) === -side &&
    sideOf(other, one.from) === -side &&
    sideOf(other, one.to) === side
  );
}
