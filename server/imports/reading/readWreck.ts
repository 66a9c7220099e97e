import { wreckSchema, type WreckContent } from '@lagan/domain/archive/wreck';
import { UNKNOWN_COUNTRY } from '@lagan/domain/countries';
import { importFieldSchema, type ImportField } from '@lagan/domain/imports';
import { limits } from '@lagan/domain/limits';
import { requiredTextSchema } from '@lagan/domain/text';
import type { CellReader, CellValue, ReadingOptions } from './cellReaders';
import type { Row } from './table';

type HeldField = Exclude<ImportField, 'reference' | 'position'>;

export interface ImportedWreck {
  row: number;
  reference: string | null;
  content: WreckContent;
  /** The fields that the row gave a readable value for. The others hold defaults. */
  heldFields: HeldField[];
}

export interface MappedColumn {
  field: ImportField;
  index: number;
  header: string;
  read: CellReader;
}

/** What one row gave for each field: a value, or the reason why it is left out. */
interface RowReading {
  values: Map<ImportField, CellValue>;
  problems: Map<ImportField, string>;
}

const rowSchema = wreckSchema.safeExtend({
  reference: requiredTextSchema(limits.shortTextLength, 'Enter a reference.')
    .nullable()
    .default(null),
});

function readCells(row: Row, columns: MappedColumn[]): RowReading {
  const { values, problems }: RowReading = { values: new Map(), problems: new Map() };
  for (const { field, index, read } of columns) {
    const reading = read(row.cells[index] ?? '');
    if (reading?.ok) {
      values.set(field, reading.value);
    } else if (reading) {
      problems.set(field, reading.problem);
    }
  }
  return { values, problems };
}

function leaveOut({ values, problems }: RowReading, fields: ImportField[], message: string): void {
  for (const field of fields.filter(candidate => values.has(candidate))) {
    values.delete(field);
    problems.set(field, message);
  }
}

/** Leaves both `lat` and `lon`, or neither. A whole position comes before separate columns. */
function settlePosition(reading: RowReading): void {
  const { values, problems } = reading;
  if (values.get('positionAccuracy') === 'unknown') {
    leaveOut(reading, ['position', 'lat', 'lon'], 'The row says that the position is unknown.');
  }
  const position = values.get('position');
  if (typeof position === 'object') {
    values.set('lat', position.lat).set('lon', position.lon);
    problems.delete('lat');
    problems.delete('lon');
  }
  if (values.has('lat') !== values.has('lon')) {
    leaveOut(reading, ['lat', 'lon'], 'A position needs both a latitude and a longitude.');
  }
  // Registers write 0, 0 where they have no position.
  if (!values.has('lat') || (values.get('lat') === 0 && values.get('lon') === 0)) {
    values.delete('lat');
    values.delete('lon');
    values.delete('positionAccuracy');
  }
}

function withDefaults({ values, problems }: RowReading, options: ReadingOptions) {
  return {
    type: 'wreck',
    status: 'draft',
    title: 'Unidentified wreck',
    // A row that names a country in a way we cannot read may well not mean the file's.
    countryCode: problems.has('countryCode') ? UNKNOWN_COUNTRY : options.countryCode,
    positionAccuracy: values.has('lat') ? 'approximate' : 'unknown',
    sources: [{ label: options.register, url: options.registerUrl }],
    ...Object.fromEntries(values),
    isProtected: options.protectsAll || problems.has('isProtected') || values.get('isProtected'),
  };
}

// One value goes at a time, as a wrong year also makes the year it is compared with look wrong.
function parseLeavingOutInvalid(reading: RowReading, options: ReadingOptions) {
  for (;;) {
    const parsed = rowSchema.safeParse(withDefaults(reading, options));
    if (parsed.success) {
      return parsed.data;
    }
    const [{ path, message }] = parsed.error.issues;
    const invalidField = [...reading.values.keys()].find(field => field === path[0]);
    if (invalidField === undefined) {
      throw parsed.error;
    }
    leaveOut(reading, [invalidField], message);
  }
}

/** Always gives a wreck: a cell that the editor would refuse is left out, with its reason. */
export function readWreck(row: Row, columns: MappedColumn[], options: ReadingOptions) {
  const reading = readCells(row, columns);
  settlePosition(reading);
  const { reference, ...content } = parseLeavingOutInvalid(reading, options);
  const heldFields = importFieldSchema.options
    .filter(field => reading.values.has(field))
    .filter(field => field !== 'reference' && field !== 'position');
  const wreck: ImportedWreck = { row: row.number, reference, content, heldFields };
  return { wreck, problems: reading.problems };
}
