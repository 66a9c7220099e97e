import { limits } from '@lagan/domain/limits';
import { readNumber } from '@lagan/domain/numbers';
import { excerptOf } from '@lagan/domain/text';
import { isUsualHeader } from './headers';
import { checkColumnCount, checkRowCount, filledCells, type Row, type Sheet } from './table';
import { metresPerUnit } from './units';

/** How many filled rows the headers are looked for in. */
export const TOP_ROWS = 50;
const FOOTER_ROWS = 10;

const otherUnit = /^([([][^\s\d]{1,10}[)\]]|°[NSEW]?|-|deg|degrees|t|tons|tonnes|grt|yyyy)$/i;
const totalLabel = /^((grand |sub-?)?totals?|sum)\s*:?$/i;
const noteWording =
  /^[#*©]|: |^(total|sources?|notes?|exported|generated|printed|page|end of) |^\(?\d+ (rows|records|wrecks)/i;

export function countUsualHeaders(cells: string[]): number {
  return new Set(filledCells(cells).filter(isUsualHeader)).size;
}

/** Skips a row that is empty or only a rule, and refuses once the file is surely past a limit. */
export function addRow(rows: Row[], { number, cells }: Row): void {
  if (cells.some(cell => /[\p{L}\p{N}]/u.test(cell))) {
    checkColumnCount(cells.findLastIndex(cell => cell !== '') + 1);
    checkRowCount(rows.length - TOP_ROWS - FOOTER_ROWS);
    rows.push({ number, cells: cells.slice(0, limits.importColumns) });
  }
}

/** The row with the most usual headers or, failing that, the first that is wider than a title. */
function findHeaderIndex(rows: Row[]): number {
  const top = rows.slice(0, TOP_ROWS);
  const usualCounts = top.map(row => countUsualHeaders(row.cells));
  const mostUsual = Math.max(...usualCounts);
  if (mostUsual > 1) {
    return usualCounts.indexOf(mostUsual);
  }
  const widths = top.map(row => filledCells(row.cells).length);
  const medianWidth = widths.toSorted((first, second) => first - second)[
    Math.floor(top.length / 2)
  ];
  return widths.findIndex(width => width > medianWidth / 2);
}

function isUnitsRow(row: Row): boolean {
  return filledCells(row.cells).every(
    cell => otherUnit.test(cell) || metresPerUnit(cell.toLowerCase()) !== undefined,
  );
}

/** A row of units right under the headers is part of them. */
function joinUnitsRow(headers: string[], rows: Row[]): Pick<Sheet, 'headers' | 'rows'> {
  if (rows.length === 0 || !isUnitsRow(rows[0])) {
    return { headers, rows };
  }
  const units = rows[0].cells;
  return {
    headers: headers.map((header, index) => `${header} ${units[index] ?? ''}`.trim()),
    rows: rows.slice(1),
  };
}

function isLoneCell(row: Row): boolean {
  return filledCells(row.cells).length === 1;
}

function isTotal(row: Row): boolean {
  return totalLabel.test(filledCells(row.cells)[0]);
}

/** A last row with one cell may be a wreck's name, so a footer needs a gap or a note's wording. */
function findFooter(rows: Row[]): Row[] {
  const lastFullIndex = rows.findLastIndex(row => !isLoneCell(row) && !isTotal(row));
  if (lastFullIndex === -1) {
    return [];
  }
  const earliestStart = Math.max(lastFullIndex + 1, rows.length - FOOTER_ROWS);
  for (let index = earliestStart; index < rows.length; index += 1) {
    const row = rows[index];
    const followsGap = row.number > rows[index - 1].number + 1;
    if (followsGap || isTotal(row) || noteWording.test(filledCells(row.cells)[0])) {
      return rows.slice(index);
    }
  }
  return [];
}

function describeFooterRow({ number, cells }: Row): string {
  return `Row ${number} looks like a footer, so it is left out: "${excerptOf(filledCells(cells).join(' '))}".`;
}

/** Finds the headers and the wrecks among titles, repeated headers and footers. */
export function findWreckRows(allRows: Row[]): Omit<Sheet, 'impliesDecimalPoint'> {
  if (allRows.length === 0) {
    return { headers: [], rows: [], warnings: [] };
  }
  const headerIndex = findHeaderIndex(allRows);
  const { number: headerNumber, cells: headers } = allRows[headerIndex];
  const repeatsHeaders = (row: Row) =>
    headers.every((header, index) => header === (row.cells[index] ?? ''));
  const rows = allRows.slice(headerIndex + 1).filter(row => !repeatsHeaders(row));

  const footer = findFooter(rows);
  const warnings = footer.map(describeFooterRow);
  if (countUsualHeaders(headers) <= 1 && headers.some(header => readNumber(header).ok)) {
    warnings.push(
      `Row ${headerNumber} is read as the headers, but looks like a wreck. Add headers above it.`,
    );
  }
  return { ...joinUnitsRow(headers, rows.slice(0, rows.length - footer.length)), warnings };
}
