import { readCsv } from './csv';
import type { Table } from './table';

export async function readTable(bytes: Buffer): Promise<Table> {
  const { headers, rows } = readCsv(bytes);
  const columns = headers.map((header, index) => ({ header, example: rows[0].cells[index] ?? '' }));
  return { columns, rows };
}
