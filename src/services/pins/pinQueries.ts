import { UNDATED } from '@lagan/domain/archive/pinPages';
import { limits } from '@lagan/domain/limits';
import { pinAt, type IndexedPage, type Pin } from './indexedPage';
import { hasPeriod, showsType, type MapFilter } from './mapFilter';
import { createPacer } from '../pacing';
import { WORLD_SIZE, type Area } from './world';

/** `across` and `down` are world units from the top left corner of the query's area. */
type PinVisitor<Result = void> = (
  page: IndexedPage,
  row: number,
  across: number,
  down: number,
) => Result;

export interface PinQuery {
  pages: IndexedPage[];
  filter: MapFilter;
  /** Wrecks that match whatever the filter says. */
  alsoIds?: Set<number>;
  area: Area;
  /** A finer test, for the pins that are in the area and pass the filter. */
  where?: PinVisitor<boolean>;
  /** Once aborted, the query stops at its next page and rejects. */
  signal?: AbortSignal;
}

// This runs for every pin on every move, so its tests are written out rather than called.
function scanPage(page: IndexedPage, query: PinQuery, visit: PinVisitor) {
  const { filter, alsoIds, area, where } = query;
  const { id, x, y, countryCode, periodFrom, periodTo } = page;
  const { left, top, width, height } = area;
  const showsWrecks = showsType(filter, 'wreck');
  const countries = filter.countryCodes.length > 0 ? new Set(filter.countryCodes) : null;
  const needsDate = hasPeriod(filter);
  const from = filter.yearFrom ?? limits.earliestYear;
  const to = filter.yearTo ?? limits.latestYear;
  const aroundTheWorld = WORLD_SIZE - 1;
  const size = x.length;

  for (let row = 0; row < size; row++) {
    const across = (x[row] - left) & aroundTheWorld;
    const down = y[row] - top;
    if (across >= width || down < 0 || down >= height) {
      continue;
    }
    const passes =
      showsWrecks &&
      (!needsDate ||
        (periodTo[row] !== UNDATED && periodTo[row] >= from && periodFrom[row] <= to)) &&
      (!countries || countries.has(countryCode[row]));
    if ((passes || alsoIds?.has(id[row])) && (!where || where(page, row, across, down))) {
      visit(page, row, across, down);
    }
  }
}

export function stopIfAbandoned(signal?: AbortSignal) {
  if (signal?.aborted) {
    throw new Error('The query was abandoned.');
  }
}

/** Visits each matching pin, and lets the UI run between pages. */
export async function scanPins(query: PinQuery, visit: PinVisitor): Promise<void> {
  if (!showsType(query.filter, 'wreck') && !query.alsoIds) {
    return;
  }
  const pace = createPacer();
  for (const page of query.pages) {
    stopIfAbandoned(query.signal);
    scanPage(page, query, visit);
    await pace();
  }
}

export async function countPins(query: PinQuery): Promise<number> {
  let count = 0;
  await scanPins(query, () => count++);
  return count;
}

export async function listPins(query: PinQuery): Promise<Pin[]> {
  const pins: Pin[] = [];
  await scanPins(query, (page, row) => pins.push(pinAt(page, row)));
  return pins;
}

/** The smallest part of the query's area that holds every matching pin, or null if none match. */
export async function extentOfPins(query: PinQuery): Promise<Area | null> {
  let left = WORLD_SIZE;
  let top = WORLD_SIZE;
  let right = -1;
  let bottom = -1;
  await scanPins(query, (_page, _row, across, down) => {
    left = Math.min(left, across);
    top = Math.min(top, down);
    right = Math.max(right, across);
    bottom = Math.max(bottom, down);
  });
  if (right < left) {
    return null;
  }
  return {
    left: query.area.left + left,
    top: query.area.top + top,
    width: right - left + 1,
    height: bottom - top + 1,
  };
}
