import { importFieldSchema, type ImportField, type ImportMapping } from '@lagan/domain/imports';
import { hasValue } from './blanks';
import { couldMeanFlag, isCoordinatePart, rankAmong } from './headers';
import { looksLikePosition } from './positionCells';
import { cellsOfColumn, type Table } from './table';
import { placeHeaders, usualHeaders } from './usualHeaders';

const wordFields: ImportField[] = [
  'title',
  'positionAccuracy',
  'countryCode',
  'vesselType',
  'cause',
  'summary',
  'history',
];
const numberCode = /^[\d.,-]+$/;

function isPlace(header: string): boolean {
  return rankAmong(placeHeaders, header) !== -1;
}

function suitsField(table: Table, index: number, field: ImportField): boolean {
  const { header } = table.columns[index];
  const values = cellsOfColumn(table.rows, index).filter(hasValue);
  if (field === 'countryCode' && couldMeanFlag(header)) {
    return false;
  }
  if (field === 'lat' || field === 'lon') {
    return !table.columns.some(column => isCoordinatePart(column.header));
  }
  if (field === 'position' && isPlace(header)) {
    return values.filter(looksLikePosition).length > values.length / 2;
  }
  const holdsNumberCodes = values.length > 0 && values.every(value => numberCode.test(value));
  return !(wordFields.includes(field) && holdsNumberCodes);
}

function findColumn(table: Table, field: ImportField, taken: number[]): number | undefined {
  const candidates = table.columns
    .map(({ header, example }, index) => ({
      index,
      example,
      rank: rankAmong(usualHeaders[field], header),
    }))
    .filter(({ index, rank }) => rank !== -1 && !taken.includes(index))
    .filter(({ index }) => suitsField(table, index, field))
    .sort((first, second) => first.rank - second.rank);
  const bestFilled = candidates.find(({ example }) => example !== '');
  return (bestFilled ?? candidates.at(0))?.index;
}

export function matchColumns(table: Table): ImportMapping {
  const mapping: ImportMapping = {};
  for (const field of importFieldSchema.options) {
    const index = findColumn(table, field, Object.values(mapping));
    if (index !== undefined) {
      mapping[field] = index;
    }
  }

  // Of a description and a place of loss, the place is the shorter, so it makes the summary.
  const { summary, history } = mapping;
  if (history !== undefined && isPlace(table.columns[history].header)) {
    return { ...mapping, summary: history, history: summary };
  }
  return mapping;
}
