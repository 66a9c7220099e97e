import { zoneProblem } from '@lagan/domain/geometry/polygonSchema';
import { zoneAreaKm2 } from '@lagan/domain/geometry/zoneArea';
import { zoneRing } from '@lagan/domain/geometry/zoneRing';
import { limits } from '@lagan/domain/limits';
import type { Position } from '@lagan/domain/positions';
import { readPositions } from '@lagan/domain/readPositions';

export interface Shape {
  vertices: Position[];
  ring: Position[];
  /** Null unless the shape can be saved. */
  areaKm2: number | null;
  /** A shape that is only unfinished has none. */
  problem: string | null;
  /** The typed text cannot be drawn, and drawing would write over it. */
  needsRetyping: boolean;
}

const blank: Shape = { vertices: [], ring: [], areaKm2: null, problem: null, needsRetyping: false };

export function readShape(text: string): Shape {
  const reading = readPositions(text);
  if (!reading.ok) {
    return { ...blank, problem: reading.problem, needsRetyping: true };
  }
  const vertices = reading.value;
  if (vertices.length < 3) {
    return { ...blank, vertices };
  }
  const problem = zoneProblem(vertices);
  if (vertices.length > limits.zoneVertices) {
    return { ...blank, problem, needsRetyping: true };
  }
  const areaKm2 = problem === null ? zoneAreaKm2(vertices) : null;
  return { ...blank, vertices, ring: zoneRing(vertices), areaKm2, problem };
}
