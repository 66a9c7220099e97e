import { boxAround } from '@lagan/domain/geometry/insideRing';
import { zoneProblem } from '@lagan/domain/geometry/polygonSchema';
import { zoneRing } from '@lagan/domain/geometry/zoneRing';
import type { Position } from '@lagan/domain/positions';
import { createPacer } from '../pacing';
import { pinAt, type IndexedPage, type Pin } from '../pins/indexedPage';
import { noFilter } from '../pins/mapFilter';
import { scanPins, stopIfAbandoned } from '../pins/pinQueries';
import { areaWithin } from '../pins/world';
import { tiledInsideTest } from './tiledInsideTest';

const TESTS_IN_STEP = 100;

interface ZoneQuery {
  pages: IndexedPage[];
  polygon: Position[];
  /** Once aborted, the search stops at its next step and rejects. */
  signal?: AbortSignal;
}

/** In the index's order. A zone can hold every wreck, so a pin is made only when asked for. */
export interface WrecksInZone {
  count: number;
  pinAt(index: number): Pin;
}

interface PinPlace {
  page: IndexedPage;
  row: number;
}

async function pinsInside({ pages, polygon, signal }: ZoneQuery): Promise<PinPlace[]> {
  const pace = createPacer();
  const endStep = () => pace().then(() => stopIfAbandoned(signal));

  if (zoneProblem(polygon)) {
    return [];
  }
  await endStep();
  const ring = zoneRing(polygon);
  const isInside = await tiledInsideTest(ring, endStep);

  const inBox: PinPlace[] = [];
  const area = areaWithin(boxAround(ring));
  await scanPins({ pages, filter: noFilter, area, signal }, (page, row) => {
    inBox.push({ page, row });
  });

  const inside: PinPlace[] = [];
  for (let start = 0; start < inBox.length; start += TESTS_IN_STEP) {
    await endStep();
    const step = inBox.slice(start, start + TESTS_IN_STEP);
    inside.push(
      ...step.filter(({ page, row }) => isInside({ lat: page.lat[row], lon: page.lon[row] })),
    );
  }
  return inside;
}

/**
 * The wrecks inside a zone or on its outline. The UI gets its turns while they are sought.
 * A shape that would be refused has no inside, and so holds none.
 */
export async function wrecksInZone(query: ZoneQuery): Promise<WrecksInZone> {
  const found = await pinsInside(query);
  return { count: found.length, pinAt: index => pinAt(found[index].page, found[index].row) };
}
