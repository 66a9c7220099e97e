import { importFieldSchema, type ImportMapping } from '@lagan/domain/imports';
import { readCoordinate } from '@lagan/domain/readPositions';
import { excerptOf } from '@lagan/domain/text';
import { readYear } from '@lagan/domain/years';
import { couldMeanFlag, isCoordinatePart, rankAmong } from './headers';
import { splitPositionCell } from './positionCells';
import type { Row, Table } from './table';
import { usualHeaders } from './usualHeaders';

type PairCheck = (first: string, second: string) => boolean;

const isPosition: PairCheck = (lat, lon) =>
  readCoordinate(lat, 'lat').ok && readCoordinate(lon, 'lon').ok;

const areYearsInOrder: PairCheck = (first, second) => {
  const [earlier, later] = [readYear(first), readYear(second)];
  return earlier.ok && later.ok && earlier.value <= later.value;
};

/** Whether more rows make sense the other way round. */
function looksSwapped(rows: Row[], pairOf: (row: Row) => string[], makesSense: PairCheck): boolean {
  let straightCount = 0;
  let swappedCount = 0;
  for (const row of rows) {
    const [first, second] = pairOf(row);
    if (first && second) {
      straightCount += Number(makesSense(first, second));
      swappedCount += Number(makesSense(second, first));
    }
  }
  return swappedCount > straightCount;
}

function warnOfSwappedColumns(
  { columns, rows }: Table,
  makesSense: PairCheck,
  first?: number,
  second?: number,
): string[] {
  if (first === undefined || second === undefined) {
    return [];
  }
  const pairOf = ({ cells }: Row) => [first, second].map(index => excerptOf(cells[index] ?? ''));
  return looksSwapped(rows, pairOf, makesSense)
    ? [
        `The columns "${columns[first].header}" and "${columns[second].header}" look swapped. Match each to the other's field.`,
      ]
    : [];
}

function warnOfSwappedPosition({ columns, rows }: Table, { position }: ImportMapping): string[] {
  if (position === undefined) {
    return [];
  }
  return looksSwapped(rows, ({ cells }) => splitPositionCell(cells[position] ?? ''), isPosition)
    ? [`The latitudes and longitudes in "${columns[position].header}" look swapped.`]
    : [];
}

function warnOfSplitCoordinates({ columns }: Table): string[] {
  const part = columns.find(({ header }) => isCoordinatePart(header));
  return part
    ? [
        `"${part.header}" looks like part of a coordinate. Put each whole coordinate in one column, such as 38-05-08 N.`,
      ]
    : [];
}

function warnOfFlag({ columns }: Table, { countryCode }: ImportMapping): string[] {
  return countryCode !== undefined && couldMeanFlag(columns[countryCode].header)
    ? [
        `"${columns[countryCode].header}" may be the ship's flag. A wreck's country is where it lies.`,
      ]
    : [];
}

function warnOfRivalColumns({ columns }: Table, mapping: ImportMapping): string[] {
  const unread = columns.filter(
    ({ example }, index) => example !== '' && !Object.values(mapping).includes(index),
  );
  return importFieldSchema.options.flatMap(field => {
    const index = mapping[field];
    if (index === undefined) {
      return [];
    }
    const { header } = columns[index];
    const rank = rankAmong(usualHeaders[field], header);
    const rival = unread.find(other => rankAmong(usualHeaders[field], other.header) === rank);
    return rank !== -1 && rival
      ? [
          `"${header}" and "${rival.header}" could fill the same field. Only column ${index + 1}, "${header}", is read.`,
        ]
      : [];
  });
}

export function warnOfColumns(table: Table, mapping: ImportMapping): string[] {
  return [
    ...warnOfSwappedColumns(table, isPosition, mapping.lat, mapping.lon),
    ...warnOfSwappedColumns(table, areYearsInOrder, mapping.builtYear, mapping.lostYear),
    ...warnOfSwappedColumns(table, areYearsInOrder, mapping.yearFrom, mapping.yearTo),
    ...warnOfSwappedPosition(table, mapping),
    ...warnOfSplitCoordinates(table),
    ...warnOfFlag(table, mapping),
    ...warnOfRivalColumns(table, mapping),
  ];
}
