import type { PositionAccuracy } from '@lagan/domain/archive/wreck';
import { foldText } from '@lagan/domain/folding';
import type { ImportField, ImportMapping, ImportOptions } from '@lagan/domain/imports';
import type { Position } from '@lagan/domain/positions';
import { readAs, unreadable, type Reading } from '@lagan/domain/reading';
import { excerptOf } from '@lagan/domain/text';
import { hasValue, isEmpty } from './blanks';
import { readCountry } from './countryCells';
import { wordsOf } from './headers';
import { decimalMarksIn, readMetres, readTonnage, type DecimalMark } from './numberCells';
import { coordinateReader, positionReader } from './positionCells';
import { cellsOfColumn, type Table } from './table';
import { metresIn, metresPerUnit } from './units';
import { yearReader } from './yearCells';

export type ReadingOptions = ImportOptions & { mapping: ImportMapping };
export type CellValue = string | number | boolean | Position;
/** Gives null for a cell that says nothing. */
export type CellReader = (cell: string) => Reading<CellValue> | null;

const noName =
  /^((unknown|unnamed|unidentified)( (shipwreck|wreck|vessel|ship))?|no name|sans nom)$/i;

function readText(cell: string): Reading<string> | null {
  return hasValue(cell) ? readAs(cell.normalize()) : null;
}

function readTitle(cell: string): Reading<string> | null {
  return noName.test(cell) ? null : readText(cell.replace(/\s+/g, ' '));
}

function readAccuracy(cell: string): Reading<PositionAccuracy> | null {
  const text = foldText(cell);
  if (/^(exacte?|precise?|surveyed)$/.test(text)) {
    return readAs('exact');
  }
  if (/^(approx\.?|approximate|approximative|approximatif|estimated)$/.test(text)) {
    return readAs('approximate');
  }
  if (/^(unknown|inconnue?)$/.test(text)) {
    return readAs('unknown');
  }
  return hasValue(cell) ? unreadable('Enter exact, approximate or unknown.') : null;
}

function readProtection(cell: string): Reading<boolean> | null {
  const text = foldText(cell);
  if (/^(yes|y|true|t|1([.,]0+)?|x|oui|vrai|protected|protegee?|war grave)$/.test(text)) {
    return readAs(true);
  }
  if (
    /^(no|n|false|f|0([.,]0+)?|non|faux|none|not protected|unprotected|non protegee?)$/.test(text)
  ) {
    return readAs(false);
  }
  return isEmpty(cell) ? null : unreadable('Enter yes or no. To be safe, the site is protected.');
}

/** For values that are short, so a stray page of text costs no time. */
function shortValueReader(read: (cell: string) => Reading<CellValue>): CellReader {
  return cell => (hasValue(cell) ? read(excerptOf(cell)) : null);
}

function countryReader(cells: string[]): CellReader {
  const usesTwoLetterCodes = cells.some(cell => /^[a-z]{2}$/i.test(cell) && hasValue(cell));
  const read = shortValueReader(readCountry);
  return cell =>
    usesTwoLetterCodes && cell.toUpperCase() === 'NA'
      ? unreadable('NA could mean Namibia or no country. Write Namibia, or leave the cell empty.')
      : read(cell);
}

/** The column's own numbers decide, or else those of the other columns. */
function findDecimalMarks(table: Table, index: number, mapping: ImportMapping): DecimalMark[] {
  const { lat, lon, depthM, lengthM, tonnage } = mapping;
  const marksIn = (column?: number) =>
    column === undefined ? [] : decimalMarksIn(cellsOfColumn(table.rows, column));
  const ownMarks = marksIn(index);
  const marks = new Set(
    ownMarks.length > 0 ? ownMarks : [lat, lon, depthM, lengthM, tonnage].flatMap(marksIn),
  );
  if (table.impliesDecimalPoint) {
    marks.add('.');
  }
  return [...marks];
}

export function createCellReader(
  field: ImportField,
  table: Table,
  index: number,
  { mapping, units }: ReadingOptions,
): CellReader {
  const { header } = table.columns[index];
  switch (field) {
    case 'title':
      return readTitle;
    case 'reference':
    case 'vesselType':
    case 'cause':
    case 'summary':
    case 'history':
      return readText;
    case 'lat':
    case 'lon':
      return shortValueReader(coordinateReader(field, header));
    case 'position':
      return shortValueReader(positionReader(header));
    case 'positionAccuracy':
      return readAccuracy;
    case 'isProtected':
      return readProtection;
    case 'countryCode':
      return countryReader(cellsOfColumn(table.rows, index));
    case 'lostYear':
    case 'builtYear':
    case 'yearFrom':
    case 'yearTo':
      return shortValueReader(yearReader(header));
    case 'tonnage': {
      const marks = findDecimalMarks(table, index, mapping);
      return shortValueReader(cell => readTonnage(cell, marks));
    }
    case 'depthM':
    case 'lengthM': {
      const marks = findDecimalMarks(table, index, mapping);
      const headerUnit = wordsOf(header).map(metresPerUnit).find(Boolean);
      return shortValueReader(cell => readMetres(cell, marks, headerUnit ?? metresIn[units]));
    }
  }
}
