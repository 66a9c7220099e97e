import {
  importFieldSchema,
  importOptionsSchema,
  type ImportField,
  type ImportMapping,
  type ImportOptions,
} from '@lagan/domain/imports';
import { InvalidArgumentError } from 'commander';
import { Refusal } from '../../http/Refusal';
import { readCountry } from '../reading/countryCells';
import type { Table } from '../reading/table';
import { defaultRegisterName } from '../registerNames';

/** The header of the column that fills each field. */
type HeadersByField = Map<ImportField, string>;

export const unitsByName = { metres: 'metres', m: 'metres', feet: 'feet', ft: 'feet' } as const;

export interface ImportFlags {
  map?: HeadersByField;
  country?: string;
  units?: keyof typeof unitsByName;
  register?: string;
  registerUrl?: string;
  protected?: boolean;
  as?: string;
  publish?: boolean;
  dryRun?: boolean;
  json?: boolean;
}

export const fieldList = `The fields are ${importFieldSchema.options.join(', ')}.`;

export function addToMapping(pair: string, mapping: HeadersByField = new Map()): HeadersByField {
  const match = /^(\w+)=(.+)$/.exec(pair);
  if (match === null) {
    throw new InvalidArgumentError('Write field=column, such as title=name.');
  }
  const [, name, header] = match;
  const field = importFieldSchema.safeParse(name).data;
  if (field === undefined) {
    throw new InvalidArgumentError(fieldList);
  }
  if (mapping.has(field)) {
    throw new InvalidArgumentError(`The field ${field} is mapped twice.`);
  }
  return mapping.set(field, header.trim());
}

export function toCountryCode(nameOrCode: string): string {
  const country = readCountry(nameOrCode);
  if (!country.ok) {
    throw new InvalidArgumentError(country.problem);
  }
  return country.value;
}

function indexOfColumn({ columns }: Table, header: string): number {
  const headers = columns.map(column => column.header);
  const index = headers.indexOf(header);
  if (index === -1) {
    const names = headers.map(name => JSON.stringify(name)).join(', ');
    throw new Refusal(
      'invalid',
      `There is no column "${header}". The file's columns are ${names}.`,
    );
  }
  if (index !== headers.lastIndexOf(header)) {
    throw new Refusal('invalid', `Two columns are named "${header}". Rename one of them.`);
  }
  return index;
}

function toMapping(headers: HeadersByField, table: Table): ImportMapping {
  return Object.fromEntries(
    [...headers].map(([field, header]) => [field, indexOfColumn(table, header)]),
  );
}

export function toOptions(flags: ImportFlags, fileName: string, table: Table): ImportOptions {
  const options = importOptionsSchema.safeParse({
    register: flags.register ?? defaultRegisterName(fileName),
    registerUrl: flags.registerUrl,
    mapping: flags.map && toMapping(flags.map, table),
    countryCode: flags.country,
    units: flags.units && unitsByName[flags.units],
    protectsAll: flags.protected,
  });
  if (!options.success) {
    const [{ message }] = options.error.issues;
    throw new Refusal('invalid', `Check --register and --register-url. ${message}`);
  }
  return options.data;
}
