import { excerptOf } from '@lagan/domain/text';
import readExcelFile from 'read-excel-file/node';
import { Refusal } from '../../http/Refusal';
import { checkWorkbookSize } from './checkWorkbookSize';
import { addRow, countUsualHeaders, findWreckRows } from './layout';
import { cellOf, type Row, type Sheet } from './table';

export function isZip(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

function rowsOf(values: unknown[][]): Row[] {
  const rows: Row[] = [];
  values.forEach((row, index) => addRow(rows, { number: index + 1, cells: row.map(cellOf) }));
  return rows;
}

async function readSheets(bytes: Buffer) {
  try {
    checkWorkbookSize(bytes);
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
