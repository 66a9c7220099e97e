import type { RecordStatus } from '@lagan/domain/archive/commonFields';
import type { ImportMapping, ImportOptions, ImportProblem } from '@lagan/domain/imports';
import { sha256 } from '../sha256';
import type { OnProgress } from './ImportStore';
import type { ImportedWreck } from './reading/readWreck';
import { readWrecks } from './reading/readWrecks';
import type { Table } from './reading/table';

interface RegisterOptions extends ImportOptions {
  mapping: ImportMapping;
  /** For the wrecks that are new. */
  status: RecordStatus;
  /** Whether the register's name is only the file's. */
  isNamedByDefault: boolean;
}

export interface RegisterRow extends ImportedWreck {
  /** Finds the row's wreck when the register is imported again. */
  rowKey: string;
}

export interface ReadRegister {
  options: RegisterOptions;
  rows: RegisterRow[];
  problems: ImportProblem[];
  warnings: string[];
}

/** A row is known by its reference, or else by all its cells. Identical rows are numbered. */
function createRowKeys(table: Table): (wreck: ImportedWreck) => string {
  const cellsByRow = new Map(table.rows.map(row => [row.number, row.cells]));
  const timesSeen = new Map<string, number>();
  return ({ reference, row }) => {
    if (reference !== null) {
      return sha256(reference);
    }
    const identity = sha256(JSON.stringify(cellsByRow.get(row)));
    const times = (timesSeen.get(identity) ?? 0) + 1;
    timesSeen.set(identity, times);
    return `${identity}:${times}`;
  };
}

export function readRegister(
  table: Table,
  options: RegisterOptions,
  onProgress?: OnProgress,
): ReadRegister {
  const { wrecks, problems, warnings } = readWrecks(table, options, onProgress);
  const rowKeyOf = createRowKeys(table);
  const rows = wrecks.map(wreck => ({
    rowKey: rowKeyOf(wreck),
    ...wreck,
    content: { ...wreck.content, status: options.status },
  }));
  return { options, rows, problems, warnings };
}
