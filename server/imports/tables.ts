import type { ImportProblem } from '@lagan/domain/imports';
import type { Generated, JSONColumnType } from 'kysely';
import type { StoredImport } from './ImportStore';

type ImportsTable = Omit<StoredImport, 'columns'> & {
  columns: JSONColumnType<StoredImport['columns']>;
};

export interface ImportTables {
  imports: ImportsTable;
  importProblems: { importId: string; page: number; problems: JSONColumnType<ImportProblem[]> };
  importWrecks: { importId: string; recordIds: number[] };

  // The columns that imports add to the Archive's tables.
  records: { awaitsPublishing: Generated<boolean> };
  wrecks: { register: string | null; rowKey: string | null };
}
