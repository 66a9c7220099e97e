import { UNDATED, type PinPage } from '@lagan/domain/archive/pinPages';
import { limits } from '@lagan/domain/limits';
import type { Position } from '@lagan/domain/positions';
import type { Period } from '@lagan/domain/years';
import { worldX, worldY } from './world';

/** One wreck, as much of it as the map knows. */
export interface Pin {
  id: string;
  title: string;
  position: Position;
  isApproximate: boolean;
  countryCode: string;
  period: Period | null;
}

/** A page of pins as compact columns, with each position also in world units. */
export interface IndexedPage extends Pick<PinPage, 'page' | 'version' | 'countryCode' | 'title'> {
  id: Int32Array;
  lat: Float64Array;
  lon: Float64Array;
  x: Int32Array;
  y: Int32Array;
  periodFrom: Int16Array;
  periodTo: Int16Array;
  isApproximate: Uint8Array;
}

// Checking every cell with the schema would cost more than all the rest of the index.
function parsePage(text: string): PinPage {
  const source: PinPage = JSON.parse(text);
  const { id, lat, lon, countryCode, periodFrom, periodTo, isApproximate, title } = source;
  const columns = [id, lat, lon, countryCode, periodFrom, periodTo, isApproximate, title];
  if (!columns.every(column => Array.isArray(column) && column.length === id.length)) {
    throw new Error('The text is not a page of pins.');
  }
  return source;
}

/** Reads a page's JSON, and throws if it is damaged. */
export function indexPage(text: string): IndexedPage {
  const source = parsePage(text);
  const size = source.id.length;
  const id = new Int32Array(size);
  const lat = new Float64Array(size);
  const lon = new Float64Array(size);
  const x = new Int32Array(size);
  const y = new Int32Array(size);
  const periodFrom = new Int16Array(size);
  const periodTo = new Int16Array(size);
  const isApproximate = new Uint8Array(size);

  // On Hermes a plain loop is several times faster than `new Int32Array(array)`.
  for (let row = 0; row < size; row++) {
    id[row] = source.id[row];
    lat[row] = source.lat[row];
    lon[row] = source.lon[row];
    x[row] = worldX(source.lon[row]);
    y[row] = worldY(source.lat[row]);
    periodFrom[row] = source.periodFrom[row];
    periodTo[row] = source.periodTo[row];
    isApproximate[row] = source.isApproximate[row];
  }
  return { ...source, id, lat, lon, x, y, periodFrom, periodTo, isApproximate };
}

export function pinAt(page: IndexedPage, row: number): Pin {
  const from = page.periodFrom[row];
  return {
    id: String(page.id[row]),
    title: page.title[row],
    position: { lat: page.lat[row], lon: page.lon[row] },
    isApproximate: page.isApproximate[row] === 1,
    countryCode: page.countryCode[row],
    period: from === UNDATED ? null : { from, to: page.periodTo[row] },
  };
}

export function findPin(pages: IndexedPage[], recordId: string): Pin | null {
  const id = Number(recordId);
  const holder = pages.find(({ page }) => page === Math.floor(id / limits.idsPerPinPage));
  const row = holder?.id.indexOf(id) ?? -1;
  return holder && row >= 0 ? pinAt(holder, row) : null;
}
