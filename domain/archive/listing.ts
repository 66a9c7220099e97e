import { z } from 'zod';
import { countryCodeSchema } from '../countries';
import { limits } from '../limits';
import { positionSchema } from '../positions';
import { textSchema } from '../text';
import { recordIdSchema, recordStatusSchema, recordTypeSchema } from './commonFields';
import { positionAccuracySchema } from './wreck';

const commaSeparated = z.string().transform(text => text.split(','));

/** The query of `GET records`. Only curators may ask for a status other than published. */
export const recordQuerySchema = z.object({
  type: commaSeparated.pipe(z.array(recordTypeSchema)).optional(),
  country: commaSeparated.pipe(z.array(countryCodeSchema)).optional(),
  status: z.enum(['published', 'draft', 'any']).default('published'),
  q: textSchema(limits.searchLength).default(''),
  cursor: z.string().optional(),
});

export const recordSummarySchema = z.object({
  id: recordIdSchema,
  type: recordTypeSchema,
  title: z.string(),
  countryCode: z.string(),
  status: recordStatusSchema,
  yearFrom: z.int().nullable(),
  yearTo: z.int().nullable(),
  lostYear: z.int().nullable(),
  position: positionSchema.nullable(),
  positionAccuracy: positionAccuracySchema.nullable(),
  thumbnailId: z.string().nullable(),
  hasModel: z.boolean(),
});

export const recordListSchema = z.object({
  items: z.array(recordSummarySchema),
  nextCursor: z.string().nullable(),
});

/** `GET records/available?ids=` answers with those of the ids that the caller may still read. */
export const availabilityQuerySchema = z.object({
  ids: commaSeparated.pipe(z.array(recordIdSchema).max(limits.idsPerCheck)),
});
export const availabilitySchema = z.object({ ids: z.array(recordIdSchema) });

export type Availability = z.infer<typeof availabilitySchema>;
export type RecordQuery = z.infer<typeof recordQuerySchema>;
export type RecordSummary = z.infer<typeof recordSummarySchema>;
export type RecordList = z.infer<typeof recordListSchema>;
