import { Refusal } from '../http/Refusal';
import { isImportField, type ImportField } from './cellReaders';

/** The header of the column that fills each field. */
export type ColumnMapping = Map<ImportField, string>;

function describeHeaders(headers: string[]): string {
  return `The file's columns are ${headers.map(header => JSON.stringify(header)).join(', ')}.`;
}

function mapByFieldName(headers: string[]): ColumnMapping {
  const fields = headers.filter(isImportField);
  if (fields.length === 0) {
    throw new Refusal(
      'invalid',
      `No column is named after a field, so map fields to columns. ${describeHeaders(headers)}`,
    );
  }
  return new Map(fields.map(field => [field, field]));
}

function indexOfColumn(headers: string[], header: string): number {
  const index = headers.indexOf(header);
  if (index === -1) {
    throw new Refusal('invalid', `There is no column "${header}". ${describeHeaders(headers)}`);
  }
  if (index !== headers.lastIndexOf(header)) {
    throw new Refusal('invalid', `Two columns are named "${header}". Rename one of them.`);
  }
  return index;
}

export function findColumns(headers: string[], mapping = mapByFieldName(headers)) {
  return [...mapping].map(([field, header]) => ({ field, index: indexOfColumn(headers, header) }));
}
