import type { ImportMapping } from '@lagan/domain/imports';
import { isImportField } from './cellReaders';
import type { Table } from './table';

export function matchColumns({ columns }: Table): ImportMapping {
  const pairs = columns.map(({ header }, index) => [header, index] as const);
  return Object.fromEntries(pairs.filter(([header]) => isImportField(header)));
}
