import { boxAround, insideTest } from '@lagan/domain/geometry/insideRing';
import { zoneEdges, zoneRing } from '@lagan/domain/geometry/zoneRing';
import type { Position } from '@lagan/domain/positions';
import { createPacer } from '../pacing';
import { pinAt, type IndexedPage, type Pin } from '../pins/indexedPage';
import { noFilter } from '../pins/mapFilter';
import { scanPins, stopIfAbandoned } from '../pins/pinQueries';
import { areaWithin } from '../pins/world';

const STRIP_COUNT = 64;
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

/** Cuts the zone into strips from south to north, and tests a position against its own strip. */
async function insideTestByStrips(ring: Position[], endStep: () => Promise<void>) {
  const box = boxAround(ring);
  const height = (box.north - box.south) / STRIP_COUNT;
  const tests: ReturnType<typeof insideTest>[] = [];
  for (let strip = 0; strip < STRIP_COUNT; strip++) {
    const south = box.south + strip * height;
    tests.push(insideTest(ring, { ...box, south, north: south + height }));
    await endStep();
  }

  return (position: Position): boolean => {
    const strip = Math.min(Math.floor((position.lat - box.south) / height), STRIP_COUNT - 1);
    return strip >= 0 && tests[strip](position);
  };
}

async function pinsInside({ pages, polygon, signal }: ZoneQuery): Promise<PinPlace[]> {
  const pace = createPacer();
  const endStep = () => pace().then(() => stopIfAbandoned(signal));

  const ring = zoneRing(polygon);
  const isInside = await insideTestByStrips(ring, endStep);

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

/** The wrecks inside a zone or on its outline. The UI gets its turns while they are sought. */
export async function wrecksInZone(query: ZoneQuery): Promise<WrecksInZone> {
  const found = zoneEdges(query.polygon).length < 3 ? [] : await pinsInside(query);
  return { count: found.length, pinAt: index => pinAt(found[index].page, found[index].row) };
}
