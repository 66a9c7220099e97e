import { excerptOf } from '@lagan/domain/text';
import { ensureString } from 'ensure-string';
import iconv from 'iconv-lite';
import { Refusal } from '../../http/Refusal';
import { refuseIfTooLarge } from '../uploads';
import { hasValue } from './blanks';
import { readCsv } from './csv';
import { readGeoJson } from './geoJson';
import { checkRowCount, type Sheet, type Table } from './table';
import { isZip, readXlsx } from './xlsx';

/** Node 20's TextDecoder leaves Windows-1252's ’, –, Œ and their like as control characters. */
function mendControlCharacters(text: string): string {
  return text.replace(/[\x80-\x9f]+/g, run => iconv.decode(Buffer.from(run, 'latin1'), 'cp1252'));
}

async function readSheet(bytes: Buffer): Promise<Sheet> {
  if (isZip(bytes)) {
    return readXlsx(bytes);
  }
  const text = mendControlCharacters(ensureString(bytes));
  const start = text.slice(0, 200).trimStart();
  if (/^(\{|\[\s*[{[\]])/.test(start)) {
    return readGeoJson(text);
  }
  if (/^(<|%PDF|.*\0)/.test(start)) {
    throw new Refusal(
      'invalid',
      'This is not a CSV, TSV, XLSX or GeoJSON file. Save it as "CSV UTF-8", or as XLSX with no password.',
    );
  }
  return readCsv(text);
}

/** Judges the format by the bytes, as a file's name often misleads. */
export async function readTable(bytes: Buffer): Promise<Table> {
  refuseIfTooLarge(bytes.length);
  const { headers, ...sheet } = await readSheet(bytes);
  checkRowCount(sheet.rows.length);
  if (sheet.rows.length === 0) {
    throw new Refusal('invalid', 'The file needs a row of headers and at least one wreck.');
  }

  const columns = headers.map((header, index) => {
    const example = sheet.rows.find(row => hasValue(row.cells[index] ?? ''))?.cells[index];
    return {
      header: excerptOf(header) || `Column ${index + 1}`,
      example: excerptOf(example ?? ''),
    };
  });
  return { ...sheet, columns };
}
