import type { Position } from '../positions';
import { legsOf, type Leg } from './longitudes';
import { greatCircleMiddle } from './sphere';

// Steps grow with the zone, so that a ring of any size stays quick to draw and to measure.
const STEPS_AROUND = 250;
const SHORTEST_STEP_DEGREES = 0.02;
const LONGEST_STEP_DEGREES = 4;

// Over a pole the longitude jumps, so there no halving makes a step short enough.
const MOST_HALVINGS = 16;

function degreesAlong({ from, to }: Leg): number {
  return Math.hypot(to.lat - from.lat, to.lon - from.lon);
}

/** The edges all the way round, with longitudes unwrapped. A repeated vertex makes no edge. */
export function zoneEdges(polygon: Position[]): Leg[] {
  return legsOf([...polygon, ...polygon.slice(0, 1)]).filter(edge => degreesAlong(edge) > 0);
}

/**
 * A zone's outline in short steps along its great circles. It ends where it starts, unless it
 * goes round a pole, and its longitudes run on past ±180. Any list of positions has one.
 */
export function zoneRing(polygon: Position[]): Position[] {
  const edges = zoneEdges(polygon);
  const evenStep = edges.reduce((total, edge) => total + degreesAlong(edge), 0) / STEPS_AROUND;
  const step = Math.min(Math.max(evenStep, SHORTEST_STEP_DEGREES), LONGEST_STEP_DEGREES);
  const ring = polygon.slice(0, 1);

  function follow(leg: Leg, halvings: number) {
    const { from, to } = leg;
    if (degreesAlong(leg) > step && halvings < MOST_HALVINGS) {
      const middle = greatCircleMiddle(from, to);
      follow({ from, to: middle }, halvings + 1);
      follow({ from: middle, to }, halvings + 1);
    } else {
      ring.push(to);
    }
  }

  edges.forEach(edge => follow(edge, 0));
  return ring;
}
