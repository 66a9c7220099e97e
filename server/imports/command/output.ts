import type { ImportMapping, ImportProblem } from '@lagan/domain/imports';
import { inBatches } from '../inBatches';
import type { Table } from '../reading/table';
import type { RegisterRow } from '../readRegister';

export function printColumns({ columns }: Table, mapping: ImportMapping) {
  const headers = columns.map(column => JSON.stringify(column.header));
  const read = Object.entries(mapping).map(([field, index]) => `${field}=${headers[index]}`);
  const unread = headers.filter((_, index) => !Object.values(mapping).includes(index));
  console.error(`Columns read: ${read.join(' ') || 'none'}`);
  console.error(`Columns not read: ${unread.join(' ') || 'none'}`);
}

export function printProblems(problems: ImportProblem[]) {
  for (const { row, column, cell, message } of problems) {
    console.error(`Row ${row}: ${column} ${JSON.stringify(cell)} is left out. ${message}`);
  }
}

export function printWarnings(warnings: string[]) {
  for (const warning of warnings) {
    console.error(`Warning: ${warning}`);
  }
}

function toFlatJson({ reference, content }: RegisterRow): string {
  return JSON.stringify({ reference, ...content, sources: undefined });
}

export function printJsonLines(rows: RegisterRow[]) {
  // A reader such as `head` closes the pipe early, which is no failure.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') {
      throw error;
    }
  });
  for (const batch of inBatches(rows)) {
    console.log(batch.map(toFlatJson).join('\n'));
  }
}
