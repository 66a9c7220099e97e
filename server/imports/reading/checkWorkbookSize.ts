import { IMPORT_TOO_LARGE } from '@lagan/domain/imports';
import { limits } from '@lagan/domain/limits';
import { Unzip, UnzipInflate } from 'fflate';
import { Refusal } from '../../http/Refusal';

// Deflate packs about a thousand to one at best, so a step unpacks to 16 MB at most.
const STEP_BYTES = 16 * 1024;
// The reader fills in every cell up to a sheet's last row and column, and each takes memory.
const BYTES_PER_CELL = 4;
const filledCell = /<c r="([A-Z]{1,3})(\d+)"[^<>/]*>/g;

/** How far a sheet's filled cells reach. */
interface Extent {
  rows: number;
  columns: number;
}

/** A is 1, and AA is 27. */
function columnNumber(letters: string): number {
  let number = 0;
  for (const letter of letters) {
    number = number * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1;
  }
  return number;
}

function extendOver(extent: Extent, xml: string): void {
  for (const [, letters, row] of xml.matchAll(filledCell)) {
    extent.columns = Math.max(extent.columns, columnNumber(letters));
    extent.rows = Math.max(extent.rows, Number(row));
  }
}

function refuseIfSparse(extents: Extent[]): void {
  const cells = extents.reduce((total, { rows, columns }) => total + rows * columns, 0);
  if (cells * BYTES_PER_CELL > limits.importBytes) {
    throw new Refusal(
      'too_large',
      'The workbook has too many empty cells. Delete any stray cell far below or beside the wrecks, or try it as CSV.',
    );
  }
}

/** Counts what really unpacks, as the sizes that a ZIP file states can be wrong. */
export function checkWorkbookSize(bytes: Buffer): void {
  let unpackedBytes = 0;
  const extents: Extent[] = [];
  const unzip = new Unzip(entry => {
    const extent = { rows: 0, columns: 0 };
    extents.push(extent);
    let xml = '';
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      unpackedBytes += chunk.length;
      // A cell's tag may have begun at the end of the chunk before.
      xml = xml.slice(-100) + Buffer.from(chunk).toString('latin1');
      extendOver(extent, xml);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    const end = start + STEP_BYTES;
    unzip.push(bytes.subarray(start, end), end >= bytes.length);
    if (unpackedBytes > limits.importBytes) {
      throw new Refusal(
        'too_large',
        `${IMPORT_TOO_LARGE} A workbook counts at its unpacked size, so try it as CSV.`,
      );
    }
  }
  refuseIfSparse(extents);
}
