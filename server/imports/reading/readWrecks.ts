import type { WreckContent } from '@lagan/domain/archive/wreck';
import type { ImportMapping, ImportOptions, ImportProblem } from '@lagan/domain/imports';
import { isImportField } from './cellReaders';
import { readWreck } from './readWreck';
import type { Table } from './table';

export type HeldField = Exclude<keyof WreckContent, 'type' | 'status' | 'sources'>;

export interface ImportedWreck {
  row: number;
  reference: string | null;
  content: WreckContent;
  /** The fields that the row gave a readable value for. The others hold defaults. */
  heldFields: HeldField[];
}

export interface Register {
  wrecks: ImportedWreck[];
  problems: ImportProblem[];
  warnings: string[];
}

export function readWrecks(
  table: Table,
  options: ImportOptions & { mapping: ImportMapping },
  onProgress?: (fraction: number) => void,
): Register {
  const problems: ImportProblem[] = [];
  const wrecks = table.rows.map(row => {
    const cells = new Map(
      Object.entries(options.mapping).flatMap(([field, index]) =>
        isImportField(field) && row.cells[index] ? [[field, row.cells[index]] as const] : [],
      ),
    );
    const { reference, ...content } = readWreck(cells, 'draft', (column, message) => {
      problems.push({ row: row.number, column, cell: cells.get(column) ?? '', message });
    });
    const heldFields = [...cells.keys()].filter(field => field !== 'reference');
    return { row: row.number, reference, content, heldFields };
  });
  onProgress?.(1);
  return { wrecks, problems, warnings: [] };
}
