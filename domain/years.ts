import { z } from 'zod';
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

/** Reads `1915`, `-20`, `20 BC` and `AD 79`. */
export function readYear(typed: string): Reading<number> {
  const text = withPlainMinus(typed.trim().toUpperCase()).replace(/([A-Z])\./g, '$1');

  const beforeChrist = /^(?:-\s*(\d+)|(\d+)\s*BCE?)$/.exec(text);
  if (beforeChrist) {
    return readAs(-Number(beforeChrist[1] ?? beforeChrist[2]));
  }
  const commonEra = /^(?:AD\s*)?(\d+)(?:\s*(?:AD|CE))?$/.exec(text);
  return commonEra
    ? readAs(Number(commonEra[1]))
    : unreadable('Enter a year, such as 1915 or 20 BC.');
}
