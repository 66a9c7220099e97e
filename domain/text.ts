import { z } from 'zod';
import { formatNumber } from './numbers';

// PostgreSQL stores neither a NUL nor half of a surrogate pair, and pasted text can hold both.
const unstorable = /[\0\p{Surrogate}]/gu;

export function textSchema(maximumLength: number) {
  return z
    .string()
    .overwrite(text => text.replace(unstorable, ''))
    .trim()
    .max(maximumLength, `Use at most ${formatNumber(maximumLength)} characters.`);
}

export function requiredTextSchema(maximumLength: number, messageWhenEmpty: string) {
  return textSchema(maximumLength).min(1, messageWhenEmpty);
}

const EXCERPT_LENGTH = 120;

/** The start of a long text, on one line. */
export function excerptOf(text: string): string {
  const start = text.slice(0, EXCERPT_LENGTH).replace(unstorable, '').replace(/\s+/g, ' ');
  return text.length > EXCERPT_LENGTH ? `${start}…` : start;
}
