import { z } from 'zod';

/** `1804`, `1804-10` or `1804-10-05`, as precise as the source is. */
export const partialDateSchema = z
  .string('Enter a date.')
  .trim()
  .refine(isPartialDate, 'Enter a date as 1804, 1804-10 or 1804-10-05.');

/** The first day that a partial date can mean. */
export function firstDayOf(partialDate: string): string {
  return `${partialDate}-01-01`.slice(0, 'YYYY-MM-DD'.length);
}

function isPartialDate(text: string): boolean {
  return /^(?!0000)\d{4}(-\d\d){0,2}$/.test(text) && z.regexes.date.test(firstDayOf(text));
}
