import type { IndexedPage } from './indexedPage';
import { scanPins, type PinQuery } from './pinQueries';
import { unitsPerDp, WORLD_SIZE, type Area } from './world';

const BIN_DP = 32;

// Markers just out of sight are ready for a short pan, and clusters at the edge are whole.
const MARGIN_BINS = 3;

/** Square bins over an area. They are anchored to the world, so a pan keeps the same ones. */
export interface Grid {
  area: Area;
  zoom: number;
  binSize: number;
}

export interface Bin {
  /** Its number in the grid, counted along the rows. */
  place: number;
  count: number;
  /** The bin's first pin, which stands for all of them. */
  page: IndexedPage;
  row: number;
}

export function gridOver(view: Area, cameraZoom: number): Grid {
  const zoom = Math.max(0, Math.round(cameraZoom));
  const binSize = BIN_DP * unitsPerDp(zoom);
  const edgeBefore = (units: number) => (Math.floor(units / binSize) - MARGIN_BINS) * binSize;
  const edgeAfter = (units: number) => (Math.ceil(units / binSize) + MARGIN_BINS) * binSize;

  const left = edgeBefore(view.left);
  const top = edgeBefore(view.top);
  const width = Math.min(edgeAfter(view.left + view.width) - left, WORLD_SIZE);
  const height = edgeAfter(view.top + view.height) - top;
  return { area: { left, top, width, height }, zoom, binSize };
}

function placeFinder({ area, binSize }: Grid) {
  const columns = area.width / binSize;
  // A bin's size is a power of two, so a shift divides by it and rounds down.
  const shift = Math.round(Math.log2(binSize));
  return (across: number, down: number) => (down >> shift) * columns + (across >> shift);
}

/** Counts the matching pins into the grid, and returns the bins that got any. */
export async function fillBins(query: Omit<PinQuery, 'area'>, grid: Grid): Promise<Bin[]> {
  const { area, binSize } = grid;
  const placeOf = placeFinder(grid);
  const bins = new Array<Bin | null>((area.width / binSize) * (area.height / binSize)).fill(null);

  await scanPins({ ...query, area }, (page, row, across, down) => {
    const place = placeOf(across, down);
    const bin = bins[place];
    if (bin) {
      bin.count++;
    } else {
      bins[place] = { place, count: 1, page, row };
    }
  });
  return bins.filter(bin => bin !== null);
}

/** Narrows the query that filled a grid to the pins of some of its bins. */
export function queryOfBins(query: Omit<PinQuery, 'area'>, grid: Grid, bins: Bin[]): PinQuery {
  const placeOf = placeFinder(grid);
  const places = new Set(bins.map(bin => bin.place));
  return {
    pages: query.pages,
    filter: query.filter,
    alsoIds: query.alsoIds,
    area: grid.area,
    where: (page, row, across, down) =>
      places.has(placeOf(across, down)) && (query.where?.(page, row, across, down) ?? true),
  };
}
