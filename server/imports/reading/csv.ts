import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { Refusal } from '../../http/Refusal';

interface Row {
  /** As a spreadsheet shows it: the headers are row 1. */
  number: number;
  cells: string[];
}

export interface Table {
  headers: string[];
  rows: Row[];
}

function hasText(cells: string[]): boolean {
  return cells.some(cell => cell !== '');
}

export function readCsv(bytes: Buffer): Table {
  if (!isUtf8(bytes)) {
    throw new Refusal('invalid', 'The file is not UTF-8 text. Save it as "CSV UTF-8".');
  }
  const { data, errors } = Papa.parse<string[]>(bytes.toString(), {
    delimiter: ',',
    transform: cell => cell.trim(),
  });
  if (errors.length > 0) {
    const [{ row = 0, message }] = errors;
    throw new Refusal('invalid', `Row ${row + 1} is not valid CSV: ${message}.`);
  }

  const [headerRow, ...rows] = data
    .map((cells, index) => ({ number: index + 1, cells }))
    .filter(row => hasText(row.cells));
  if (rows.length === 0) {
    throw new Refusal('invalid', 'The file needs a row of headers and at least one wreck.');
  }

  const headers = headerRow.cells;
  const overlongRow = rows.find(row => hasText(row.cells.slice(headers.length)));
  if (overlongRow !== undefined) {
    throw new Refusal(
      'invalid',
      `Row ${overlongRow.number} has more cells than there are headers. Separate cells with commas, and put quotes around any that holds one.`,
    );
  }
  return { headers, rows };
}
