import { limits } from '@lagan/domain/limits';
import { formatNumber } from '@lagan/domain/numbers';
import { Refusal } from '../../http/Refusal';

export interface Row {
  /** As a spreadsheet shows it, counted from 1. */
  number: number;
  cells: string[];
}

/** The wrecks of a file, in whichever format it came. */
export interface Sheet {
  headers: string[];
  rows: Row[];
  warnings: string[];
  /** Whether the format itself implies that `1.234` has a decimal point. */
  impliesDecimalPoint: boolean;
}

export interface Table extends Omit<Sheet, 'headers'> {
  columns: { header: string; example: string }[];
}

export function cellsOfColumn(rows: Row[], index: number): string[] {
  return rows.map(row => row.cells[index] ?? '');
}

export function filledCells(cells: string[]): string[] {
  return cells.filter(cell => cell !== '');
}

/** A workbook's or a GeoJSON's value, as a CSV file would hold it. */
export function cellOf(value: unknown): string {
  if (value === null || value === undefined) {
    return '';
  }
  if (typeof value === 'object') {
    return value instanceof Date ? value.toISOString().slice(0, 10) : JSON.stringify(value);
  }
  return String(value).trim();
}

export function checkRowCount(count: number): void {
  if (count > limits.importRows) {
    throw new Refusal(
      'too_large',
      `The file has more than ${formatNumber(limits.importRows)} rows. Split it into smaller files.`,
    );
  }
}

export function checkColumnCount(count: number): void {
  if (count > limits.importColumns) {
    throw new Refusal(
      'too_large',
      `The file has more than ${limits.importColumns} columns. Delete those that you do not need.`,
    );
  }
}
