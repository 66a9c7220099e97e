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
