import type { RecordStatus } from '@lagan/domain/archive/commonFields';
import { wreckSchema } from '@lagan/domain/archive/wreck';
import { UNKNOWN_COUNTRY } from '@lagan/domain/countries';
import { limits } from '@lagan/domain/limits';
import { textSchema } from '@lagan/domain/text';
import type { z } from 'zod';
import { cellReaders, type ImportField } from './cellReaders';

const importedWreckSchema = wreckSchema.safeExtend({
  reference: textSchema(limits.shortTextLength).nullable().default(null),
});

export type ImportedWreck = z.infer<typeof importedWreckSchema>;

type Values = Map<ImportField, string | number>;
type ReportProblem = (field: ImportField, message: string) => void;

function readCells(cells: Map<ImportField, string>, report: ReportProblem): Values {
  const values: Values = new Map();
  for (const [field, cell] of cells) {
    const reading = cellReaders[field](cell);
    if (reading.ok) {
      values.set(field, reading.value);
    } else {
      report(field, reading.problem);
    }
  }
  return values;
}

function dropUnusablePosition(values: Values, report: ReportProblem): void {
  const isWhole = values.has('lat') && values.has('lon');
  if (isWhole && values.get('positionAccuracy') !== 'unknown') {
    return;
  }
  const message = isWhole
    ? 'The row says that the position is unknown.'
    : 'A position needs both a latitude and a longitude.';
  for (const axis of ['lat', 'lon'] as const) {
    if (values.has(axis)) {
      values.delete(axis);
      report(axis, message);
    }
  }
  values.set('positionAccuracy', 'unknown');
}

function withDefaults(values: Values, status: RecordStatus) {
  return {
    type: 'wreck',
    status,
    title: 'Unidentified wreck',
    countryCode: UNKNOWN_COUNTRY,
    positionAccuracy: 'approximate',
    ...Object.fromEntries(values),
  };
}

// One value goes at a time, as a wrong year also makes the year it is compared with look wrong.
function parseDroppingInvalid(
  values: Values,
  status: RecordStatus,
  report: ReportProblem,
): ImportedWreck {
  const parsed = importedWreckSchema.safeParse(withDefaults(values, status));
  if (parsed.success) {
    return parsed.data;
  }
  const [{ path, message }] = parsed.error.issues;
  const invalidField = [...values.keys()].find(field => field === path[0]);
  if (invalidField === undefined) {
    throw parsed.error;
  }
  values.delete(invalidField);
  report(invalidField, message);
  return parseDroppingInvalid(values, status, report);
}

/** Always gives a wreck: a cell that the editor would refuse is reported and left out. */
export function readWreck(
  cells: Map<ImportField, string>,
  status: RecordStatus,
  report: ReportProblem,
): ImportedWreck {
  const values = readCells(cells, report);
  dropUnusablePosition(values, report);
  return parseDroppingInvalid(values, status, report);
}
