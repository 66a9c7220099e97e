import { readNumber } from '@lagan/domain/numbers';
import type { Position } from '@lagan/domain/positions';
import { readCoordinate, readPositions } from '@lagan/domain/readPositions';
import { readAs, type Reading } from '@lagan/domain/reading';
import { formatYear, readYear } from '@lagan/domain/years';
import { z } from 'zod';

/** Forms hold text. This turns a field's text into the value that the server's schema checks. */
function typed<Value>(read: (text: string) => Reading<Value>) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') {
      return null;
    }
    const reading = read(text);
    if (!reading.ok) {
      context.addIssue(reading.problem);
      return z.NEVER;
    }
    return reading.value;
  });
}

export const typedOptionalText = typed(readAs);
export const typedNumber = typed(readNumber);
export const typedYear = typed(readYear);
export const typedLatitude = typed(text => readCoordinate(text, 'lat'));
export const typedLongitude = typed(text => readCoordinate(text, 'lon'));
export const typedPositions = typed(readPositions).transform(positions => positions ?? []);

export const positionsText = (positions: Position[]) =>
  positions.map(({ lat, lon }) => `${lat}, ${lon}`).join('\n');
export const numberText = (value?: number | null) => value?.toString() ?? '';
export const yearText = (year?: number | null) => (year ? formatYear(year) : '');

/** Reads a form's text into values, and then holds those to the schema that the server uses. */
export function checkedBy<Typed, Valid>(
  reader: z.ZodType<unknown, Typed>,
  rules: z.ZodType<Valid>,
): z.ZodType<Valid, Typed> {
  return reader.pipe(rules);
}
