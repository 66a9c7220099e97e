import { z } from 'zod';
import type { Period } from '../years';
import { recordIdSchema } from './commonFields';
import { wreckSchema } from './wreck';

/** What a curator writes: the body of `POST records`. */
export const recordContentSchema = z.discriminatedUnion('type', [wreckSchema]);

const versionSchema = z.int('Send the version of the record that you edited.').min(1).max(1e9);

/** The body of `PUT records/:id`. A version that is no longer the newest is refused. */
export const recordUpdateSchema = recordContentSchema.and(z.object({ version: versionSchema }));

export const archiveRecordSchema = recordContentSchema.and(
  z.object({
    id: recordIdSchema,
    version: versionSchema,
    createdBy: z.string().nullable(),
    updatedAt: z.iso.datetime(),
  }),
);

export type RecordContent = z.infer<typeof recordContentSchema>;
export type RecordUpdate = z.infer<typeof recordUpdateSchema>;
export type ArchiveRecord = z.infer<typeof archiveRecordSchema>;
export type WreckRecord = Extract<ArchiveRecord, { type: 'wreck' }>;

interface Dated {
  yearFrom: number | null;
  yearTo: number | null;
  lostYear?: number | null;
}

/** The curator's range, or else a wreck's lost year. Null for an undated record. */
export function recordPeriod({ yearFrom, yearTo, lostYear = null }: Dated): Period | null {
  const from = yearFrom ?? yearTo ?? lostYear;
  return from === null ? null : { from, to: yearTo ?? from };
}
