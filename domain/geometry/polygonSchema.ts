import { z } from 'zod';
import { limits } from '../limits';
import { positionSchema, type Position } from '../positions';
import type { Leg } from './longitudes';
import { arcBetween, arcsCross, joinsOpposites, liesOn, vectorOf, type Arc } from './sphere';
import { zoneAreaKm2 } from './zoneArea';
import { zoneEdges } from './zoneRing';

const poles = [vectorOf({ lat: 90, lon: 0 }), vectorOf({ lat: -90, lon: 0 })];

/** Only a way round a pole ends a whole turn east or west of its start. */
function surroundsPole(edges: Leg[]): boolean {
  return Math.abs(edges[edges.length - 1].to.lon - edges[0].from.lon) > 180;
}

function touchesPole(arcs: Arc[]): boolean {
  return poles.some(pole => arcs.some(arc => liesOn(arc, pole)));
}

// Whole edges are compared, as a ring's thousands of steps would make millions of pairs.
function crossesItself(arcs: Arc[]): boolean {
  return arcs.some((arc, index) => arcs.slice(index + 2).some(other => arcsCross(arc, other)));
}

/** A vertex belongs on its own two edges, and on no third. */
function touchesItself(arcs: Arc[]): boolean {
  return arcs.some(({ from }) => arcs.filter(arc => liesOn(arc, from)).length > 2);
}

/** Why these vertices make no zone, or null if they make one. */
export function zoneProblem(polygon: Position[]): string | null {
  if (polygon.length > limits.zoneVertices) {
    return `A zone has at most ${limits.zoneVertices} points.`;
  }
  const edges = zoneEdges(polygon);
  if (edges.length < 3) {
    return 'A zone needs at least 3 points.';
  }
  const arcs = edges.map(({ from, to }) => arcBetween(vectorOf(from), vectorOf(to)));
  if (arcs.some(joinsOpposites)) {
    return 'An edge joins opposite sides of the Earth. Add a point along it.';
  }
  if (crossesItself(arcs)) {
    return 'The outline crosses itself. Move a point so that no edges cross.';
  }
  if (surroundsPole(edges) || touchesPole(arcs)) {
    return 'A zone cannot surround or touch a pole.';
  }
  if (zoneAreaKm2(polygon) === 0) {
    return 'The zone has no area, or too little to measure. Spread its points out.';
  }
  // Checked last, because points in one line also touch, and "no area" tells their fault better.
  return touchesItself(arcs)
    ? 'The outline touches itself. Move a point so that no edges meet.'
    : null;
}

export const polygonSchema = z.array(positionSchema).superRefine(
  (polygon, context) => {
    const problem = zoneProblem(polygon);
    if (problem) {
      context.addIssue(problem);
    }
  },
  // A position that is off the Earth cannot be measured.
  { when: ({ issues }) => issues.length === 0 },
);
