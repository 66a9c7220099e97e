import { z } from 'zod';
import { foldText } from './folding';
import { limits } from './limits';
import { withPlainMinus } from './numbers';
import { readAs, unreadable, type Reading } from './reading';

/** Both years are included. Negative years are BC. */
export interface Period {
  from: number;
  to: number;
}

export function formatYear(year: number): string {
  return year < 0 ? `${-year} BC` : String(year);
}

export function formatPeriod({ from, to }: Period): string {
  return from === to ? formatYear(from) : `${formatYear(from)}–${formatYear(to)}`;
}

const outOfRange = `Enter a year from ${formatYear(limits.earliestYear)} to ${limits.latestYear}.`;

export const yearSchema = z
  .int('Enter a whole year.')
  .min(limits.earliestYear, outOfRange)
  .max(limits.latestYear, outOfRange)
  .refine(year => year !== 0, 'There is no year 0. Use 1 BC or 1.');

export const periodIsInOrder = z.refine<{ yearFrom: number | null; yearTo: number | null }>(
  ({ yearFrom, yearTo }) => yearFrom === null || yearTo === null || yearFrom <= yearTo,
  { path: ['yearTo'], message: 'The period cannot end before it starts.' },
);

// In English and French, whole or cut short.
const monthName =
  /\b(jan(uary|v|vier)?|feb(ruary)?|fev(r|rier)?|mar(ch|s)?|a[pv]r(il)?|ma[yi]|june?|juin|july?|juil(let)?|aug(ust)?|aout|sept?|oct(ober|obre)?|nov|dec|(sept|nov|dec)(ember|embre))\b/;
const weekday = /^((mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?|[a-z]+di|dimanche)\b/;
const timeOfDay = /[t ]\d\d?:\d\d(:[\d.]+)? ?([ap]m|z|utc|gmt|[+-][\d:]+)?$/;

// Each is matched against the date's numbers with a space between them.
const fullDates = [
  /^(?:[0-3]?\d ){1,2}(\d{4})$/,
  /^(\d{4}) [01]?\d [0-3]?\d$/,
  /^(\d{4}) (?:0?\d|1[0-2])$/,
  /^(\d{4})[01]\d[0-3]\d$/,
];
const dateWithoutCentury = /^\d\d? \d\d?( \d\d)?$/;
const yearRange = /^\d{3,4}( to| or)? \d{2,4}$/;

/** Only the year is wanted, so it does not matter which month it is, or whether the day is first. */
function readYearOfDate(text: string): Reading<number> {
  const numbers = text
    .replace(weekday, '')
    .replace(timeOfDay, '')
    .replace(/(\d)(st|nd|rd|th|er)\b( of)?/, '$1')
    .replace(monthName, '1')
    .replace(/[\s,./-]+/g, ' ')
    .trim();

  const date = fullDates.map(pattern => pattern.exec(numbers)).find(match => match !== null);
  if (date) {
    return readAs(Number(date[1]));
  }
  if (dateWithoutCentury.test(numbers)) {
    return unreadable('The century is missing. Write the year in full, such as 1915.');
  }
  return unreadable(
    yearRange.test(numbers)
      ? 'Enter one year, not a range.'
      : 'Enter a year, such as 1915 or 20 BC.',
  );
}

/** Reads `1915`, `-20`, `20 BC`, `AD 79`, and the year of a date such as `7 May 1915`. */
export function readYear(typed: string): Reading<number> {
  const text = withPlainMinus(foldText(typed));
  // Spreadsheets format a year like any other number: `1,915` or `1915.0`.
  const year = text
    .replace(/^(-?\d\d?)[\s,.](\d{3})\b/, '$1$2')
    .replace(/(\d{3})[.,]0+$/, '$1')
    .replace(/([a-z])[.-]+/g, '$1');

  const beforeChrist = /^(?:-\s*(\d+)|(\d+)\s*(?:bce?|av(?:ant)? ?jc))$/.exec(year);
  if (beforeChrist) {
    return readAs(-Number(beforeChrist[1] ?? beforeChrist[2]));
  }
  const commonEra = /^(?:ad\s*|\+)?(\d{1,7})(?:\s*(?:ad|ce|ap(?:r|res)? ?jc))?$/.exec(year);
  return commonEra ? readAs(Number(commonEra[1])) : readYearOfDate(text);
}
