import type { RecordStatus } from '@lagan/domain/archive/commonFields';
import type { ImportField } from './cellReaders';
import { findColumns, type ColumnMapping } from './columns';
import { readCsv } from './csv';
import { readWreck, type ImportedWreck } from './readWreck';

/** A cell that was left out of its wreck. */
export interface ImportProblem {
  row: number;
  field: ImportField;
  cell: string;
  message: string;
}

interface Register {
  wrecks: ImportedWreck[];
  problems: ImportProblem[];
}

interface RegisterOptions {
  status: RecordStatus;
  /** Without one, the columns that are named after fields are read. */
  mapping?: ColumnMapping;
}

export function readRegister(bytes: Buffer, { status, mapping }: RegisterOptions): Register {
  const { headers, rows } = readCsv(bytes);
  const columns = findColumns(headers, mapping);
  const problems: ImportProblem[] = [];

  const wrecks = rows.map(row => {
    const filledColumns = columns.filter(({ index }) => row.cells[index]);
    const cells = new Map(filledColumns.map(({ field, index }) => [field, row.cells[index]]));
    return readWreck(cells, status, (field, message) => {
      problems.push({ row: row.number, field, cell: cells.get(field) ?? '', message });
    });
  });
  return { wrecks, problems };
}
