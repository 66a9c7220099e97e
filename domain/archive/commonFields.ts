import { z } from 'zod';
import { countryCodeSchema } from '../countries';
import { limits } from '../limits';
import { requiredTextSchema, textSchema } from '../text';
import { periodIsInOrder, yearSchema } from '../years';

export const recordTypeSchema = z.enum(['wreck', 'expedition', 'trade', 'route']);
export const recordStatusSchema = z.enum(['draft', 'published']);

// Nine digits always fit the database's integer column.
export const recordIdSchema = z.string().regex(/^[1-9]\d{0,8}$/, 'That is not a record id.');

export type RecordType = z.infer<typeof recordTypeSchema>;
export type RecordStatus = z.infer<typeof recordStatusSchema>;

export const optionalYearSchema = yearSchema.nullable().default(null);

export const commonFieldsSchema = z
  .object({
    title: requiredTextSchema(limits.recordTitleLength, 'Enter a title.'),
    countryCode: countryCodeSchema,
    yearFrom: optionalYearSchema,
    yearTo: optionalYearSchema,
    summary: textSchema(limits.summaryLength).default(''),
    status: recordStatusSchema.default('draft'),
  })
  .check(periodIsInOrder);
