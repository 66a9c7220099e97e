import { skin, spread, type Point } from './shapes';

const LENGTH = 44;
const BEAM = 7.6;
const DEPTH = 5.6;
const OVERHANG = 3;

/** Places along the hull, from the stern at -1 to the bow at 1. */
const stations = spread(-Math.PI / 2, Math.PI / 2, 48).map(Math.sin);

/** `level` runs from the keel at 0 to the rail at 1, and `side` is -1 for port or 1 for starboard. */
function hullPoint(station: number, level: number, side: number): Point {
  const sharpBow = 1 - station ** 3;
  const roundStern = Math.sqrt(1 - station ** 4);
  const bilge = Math.sqrt(1 - (1 - level) ** 3);
  const sheer = 1 + 0.2 * station ** 2;
  return [
    station * (LENGTH / 2 - OVERHANG * (1 - level)),
    level * DEPTH * sheer,
    side * (BEAM / 2) * (station > 0 ? sharpBow : roundStern) * bilge,
  ];
}

/** The planking of both sides between two levels. */
export function planking(fromLevel: number, toLevel: number): Point[] {
  const levels = spread(fromLevel, toLevel, Math.ceil((toLevel - fromLevel) * 16));
  return [-1, 1].flatMap(side =>
    skin(stations.map(station => levels.map(level => hullPoint(station, level, side)))),
  );
}

export function deck(level: number): Point[] {
  return skin(stations.map(station => [-1, 1].map(side => hullPoint(station, level, side))));
}
