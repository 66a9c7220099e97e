import type { CaseContents } from '@lagan/domain/cases/CaseContents';
import { boundsAround, isWithin, type Bounds } from '@lagan/domain/geometry/bounds';
import { zoneRing } from '@lagan/domain/geometry/zoneRing';
import type { Position } from '@lagan/domain/positions';
import type { MapPolygon } from '../device/MapView';
import { createPacer } from '../services/pacing';
import { zonePolygon } from './zonePolygon';

interface Outline {
  ring: Position[];
  bounds: Bounds;
}

// Every move of the map asks for every zone's outline again.
const outlines = new WeakMap<Position[], Outline>();

function outlineOf(polygon: Position[]): Outline {
  let outline = outlines.get(polygon);
  if (!outline) {
    const ring = zoneRing(polygon);
    outline = { ring, bounds: boundsAround(ring) };
    outlines.set(polygon, outline);
  }
  return outline;
}

/** An overlap has its south-west corner on the higher south edge, and on one of the west edges. */
function overlap(one: Bounds, other: Bounds): boolean {
  const lat = Math.max(one.south, other.south);
  return [one.west, other.west].some(
    lon => isWithin(one, { lat, lon }) && isWithin(other, { lat, lon }),
  );
}

/** The zones of the active cases that reach into the view. */
export async function zonesInView(
  cases: CaseContents[],
  view: Bounds,
  signal: AbortSignal,
): Promise<MapPolygon[]> {
  const zones = cases
    .filter(contents => contents.allOf('case').some(({ status }) => status === 'active'))
    .flatMap(contents => contents.allOf('zone'));
  const pace = createPacer();
  const polygons: MapPolygon[] = [];

  for (const { id, name, polygon } of zones) {
    if (signal.aborted) {
      break;
    }
    const { ring, bounds } = outlineOf(polygon);
    if (overlap(bounds, view)) {
      polygons.push(zonePolygon({ id, name, ring }));
    }
    await pace();
  }
  return polygons;
}
