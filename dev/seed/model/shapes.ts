/** In metres: towards the bow, up, and to starboard. */
export type Point = [x: number, y: number, z: number];

/** Stretches a skin over outlines of equal length. Every three points given back are a triangle. */
export function skin(outlines: Point[][]): Point[] {
  const corners: Point[] = [];
  for (let row = 1; row < outlines.length; row++) {
    const [near, far] = [outlines[row - 1], outlines[row]];
    for (let step = 1; step < near.length; step++) {
      corners.push(near[step - 1], far[step - 1], far[step], near[step - 1], far[step], near[step]);
    }
  }
  return corners;
}

/** Evenly spaced numbers, with both ends included. */
export function spread(from: number, to: number, steps: number): number[] {
  return Array.from({ length: steps + 1 }, (_, step) => from + ((to - from) * step) / steps);
}

const fullCircle = spread(0, 2 * Math.PI, 12);

/** A round spar or rope above the keel, between two points of the side view. */
export function pole([fromX, fromY]: number[], [toX, toY]: number[], radius: number): Point[] {
  const slope = Math.atan2(toY - fromY, toX - fromX);
  const ring = (x: number, y: number, size: number) =>
    fullCircle.map((angle): Point => [
      x - size * Math.cos(angle) * Math.sin(slope),
      y + size * Math.cos(angle) * Math.cos(slope),
      size * Math.sin(angle),
    ]);
  return skin([ring(fromX, fromY, radius), ring(toX, toY, radius), ring(toX, toY, 0)]);
}

/** A spar across the ship, thickest at the mast. */
export function yard(x: number, y: number, length: number): Point[] {
  const ring = (z: number, size: number) =>
    fullCircle.map((angle): Point => [x + size * Math.cos(angle), y + size * Math.sin(angle), z]);
  return skin([ring(-length / 2, 0.08), ring(0, 0.2), ring(length / 2, 0.08)]);
}

/** Four walls and a roof, standing on the middle of its floor. */
export function cabin([x, y]: number[], [length, height, width]: number[]): Point[] {
  const outline = (level: number, halfWidth: number): Point[] => [
    [x - length / 2, level, -halfWidth],
    [x + length / 2, level, -halfWidth],
    [x + length / 2, level, halfWidth],
    [x - length / 2, level, halfWidth],
    [x - length / 2, level, -halfWidth],
  ];
  return skin([outline(y, width / 2), outline(y + height, width / 2), outline(y + height, 0)]);
}
