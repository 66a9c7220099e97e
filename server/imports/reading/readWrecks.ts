import { importFieldSchema, type ImportField, type ImportProblem } from '@lagan/domain/imports';
import { excerptOf } from '@lagan/domain/text';
import { Refusal } from '../../http/Refusal';
import { createCellReader, type ReadingOptions } from './cellReaders';
import { warnOfColumns } from './columnWarnings';
import { readWreck, type ImportedWreck, type MappedColumn } from './readWreck';
import type { Row, Table } from './table';

interface Register {
  wrecks: ImportedWreck[];
  problems: ImportProblem[];
  warnings: string[];
}

const ROWS_PER_PROGRESS = 5_000;

function mapColumns(table: Table, options: ReadingOptions): MappedColumn[] {
  const headers = table.columns.map(({ header }) => `"${header}"`).join(', ');
  const columns = importFieldSchema.options.flatMap(field => {
    const index = options.mapping[field];
    if (index === undefined) {
      return [];
    }
    if (index >= table.columns.length) {
      throw new Refusal(
        'invalid',
        `There is no column ${index + 1}. The file's columns are ${headers}.`,
      );
    }
    const { header } = table.columns[index];
    return { field, index, header, read: createCellReader(field, table, index, options) };
  });
  if (columns.length === 0) {
    throw new Refusal(
      'invalid',
      `No column is matched to a field. The file's columns are ${headers}.`,
    );
  }
  return columns;
}

function describeProblems(
  row: Row,
  columns: MappedColumn[],
  messages: Map<ImportField, string>,
): ImportProblem[] {
  return columns.flatMap(({ field, index, header }) => {
    const message = messages.get(field);
    return message
      ? { row: row.number, column: header, cell: excerptOf(row.cells[index]), message }
      : [];
  });
}

export function readWrecks(
  table: Table,
  options: ReadingOptions,
  onProgress?: (fraction: number) => void,
): Register {
  const columns = mapColumns(table, options);
  const wrecks: ImportedWreck[] = [];
  const problems: ImportProblem[] = [];
  const rowsByReference = new Map<string | null, number>();

  for (const [index, row] of table.rows.entries()) {
    const { wreck, problems: messages } = readWreck(row, columns, options);
    const earlierRow = rowsByReference.get(wreck.reference);
    if (wreck.reference !== null && earlierRow !== undefined) {
      messages.set(
        'reference',
        `Row ${earlierRow} has the same reference, so this whole row is left out.`,
      );
    } else {
      wrecks.push(wreck);
      rowsByReference.set(wreck.reference, row.number);
    }
    if (messages.size > 0) {
      problems.push(...describeProblems(row, columns, messages));
    }
    if (index % ROWS_PER_PROGRESS === 0) {
      onProgress?.(index / table.rows.length);
    }
  }
  const warnings = [...table.warnings, ...warnOfColumns(table, options.mapping)];
  onProgress?.(1);
  return { wrecks, problems, warnings };
}
