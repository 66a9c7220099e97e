import { limits } from '@lagan/domain/limits';
import { formatNumber } from '@lagan/domain/numbers';
import { IMPORT_TOO_LARGE } from '@lagan/domain/imports';
import { excerptOf } from '@lagan/domain/text';
import { Unzip, UnzipInflate } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { Refusal } from '../../http/Refusal';
import { addRow, countUsualHeaders, findWreckRows } from './layout';
import { cellOf, type Row, type Sheet } from './table';

// Deflate packs about a thousand to one at best, so a step unpacks to 16 MB at most.
const STEP_BYTES = 16 * 1024;
// A filled cell past column ZZ or row 999,999. The reader would fill in every cell up to it.
const distantCell = /<c r="([A-Z]{3}\d+|[A-Z]+\d{7,})"[^<>/]*>/;

export function isZip(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

/** Counts what really unpacks, as the sizes that a ZIP file states can be wrong. */
function checkUnpackedSize(bytes: Buffer): void {
  let unpackedBytes = 0;
  let hasDistantCell = false;
  const unzip = new Unzip(entry => {
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      unpackedBytes += chunk.length;
      hasDistantCell ||= distantCell.test(Buffer.from(chunk).toString('latin1'));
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
    if (hasDistantCell) {
      throw new Refusal(
        'too_large',
        `The workbook has a cell beyond ${formatNumber(limits.importRows)} rows or ${limits.importColumns} columns.`,
      );
    }
  }
}

function rowsOf(values: unknown[][]): Row[] {
  const rows: Row[] = [];
  values.forEach((row, index) => addRow(rows, { number: index + 1, cells: row.map(cellOf) }));
  return rows;
}

async function readSheets(bytes: Buffer) {
  try {
    checkUnpackedSize(bytes);
    const sheets = await readExcelFile(bytes);
    return sheets.map(({ sheet, data }) => ({
      name: excerptOf(sheet),
      ...findWreckRows(rowsOf(data)),
    }));
  } catch (error) {
    if (error instanceof Refusal) {
      throw error;
    }
    throw new Refusal(
      'invalid',
      'The file is damaged, or is a ZIP file but not an XLSX workbook. Save it as XLSX or CSV.',
    );
  }
}

/** Reads the sheet with the most usual headers, as a cover sheet often comes first. */
export async function readXlsx(bytes: Buffer): Promise<Sheet> {
  const sheets = (await readSheets(bytes))
    .filter(sheet => sheet.rows.length > 0)
    .sort((first, second) => countUsualHeaders(second.headers) - countUsualHeaders(first.headers));
  if (sheets.length === 0) {
    throw new Refusal('invalid', 'No sheet has a row of headers and at least one wreck.');
  }
  const [{ name, headers, rows, warnings }, ...others] = sheets;
  const leftOut = others.map(
    other => `The sheet "${other.name}" is left out. Only "${name}" is read.`,
  );
  return { headers, rows, warnings: [...warnings, ...leftOut], impliesDecimalPoint: true };
}
