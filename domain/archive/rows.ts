import { z } from 'zod';
import { limits } from '../limits';
import { requiredTextSchema } from '../text';
import { recordIdSchema } from './commonFields';

export function rowsSchema<Row extends z.ZodType>(row: Row) {
  return z.array(row).max(limits.rowsInList, `Use at most ${limits.rowsInList} rows.`).default([]);
}

export const rowTextSchema = requiredTextSchema(
  limits.rowTextLength,
  'Fill in or remove this row.',
);

export const linkedIdsSchema = rowsSchema(recordIdSchema).refine(
  ids => new Set(ids).size === ids.length,
  'Link each record only once.',
);
