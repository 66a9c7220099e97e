import { z } from 'zod';
import { limits } from '../limits';
import { imageLabelSchema, mediaFileSchema, mediaIdSchema } from '../media';
import type { Period } from '../years';
import { recordIdSchema } from './commonFields';
import { expeditionSchema } from './expedition';
import { recordSummarySchema, type RecordSummary } from './listing';
import { routeSchema } from './route';
import { tradeSchema } from './trade';
import { wreckSchema } from './wreck';

/** What a curator writes: the body of `POST records`. */
export const recordContentSchema = z.discriminatedUnion('type', [
  wreckSchema,
  expeditionSchema,
  tradeSchema,
  routeSchema,
]);

const versionSchema = z.int('Send the version of the record that you edited.').min(1).max(1e9);

/** An upload can arrive while its record is being edited, so only the media named here change. */
export const mediaChangesSchema = z.object({
  /** In gallery order. An image that has not arrived yet keeps its place in the count. */
  images: z
    .array(imageLabelSchema)
    .max(limits.imagesPerRecord, `A record holds at most ${limits.imagesPerRecord} images.`)
    .default([]),
  removedMediaIds: z.array(mediaIdSchema).max(limits.rowsInList).default([]),
});

/** The body of `PUT records/:id`. A version that is no longer the newest is refused. */
export const recordUpdateSchema = recordContentSchema.and(
  mediaChangesSchema.extend({ version: versionSchema }),
);

export const archiveRecordSchema = recordContentSchema.and(
  z.object({
    id: recordIdSchema,
    version: versionSchema,
    createdBy: z.string().nullable(),
    updatedAt: z.iso.datetime(),
    imageIds: z.array(z.string()),
    modelFileId: z.string().nullable(),
    images: z.array(mediaFileSchema),
    model: mediaFileSchema.nullable(),
    /** The records that this one names, and those that name it, as far as the reader may see. */
    linked: z.array(recordSummarySchema),
  }),
);

export type RecordContent = z.infer<typeof recordContentSchema>;
export type RecordUpdate = z.infer<typeof recordUpdateSchema>;
export type MediaChanges = z.infer<typeof mediaChangesSchema>;
export type ArchiveRecord = z.infer<typeof archiveRecordSchema>;
export type WreckRecord = Extract<ArchiveRecord, { type: 'wreck' }>;
export type ExpeditionRecord = Extract<ArchiveRecord, { type: 'expedition' }>;
export type TradeRecord = Extract<ArchiveRecord, { type: 'trade' }>;
export type RouteRecord = Extract<ArchiveRecord, { type: 'route' }>;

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

export function summaryOf(record: ArchiveRecord): RecordSummary {
  const { id, type, title, countryCode, status, yearFrom, yearTo } = record;
  const {
    lat = null,
    lon = null,
    lostYear = null,
    positionAccuracy = null,
  } = record.type === 'wreck' ? record : {};
  return {
    id,
    type,
    title,
    countryCode,
    status,
    yearFrom,
    yearTo,
    lostYear,
    position: lat === null || lon === null ? null : { lat, lon },
    positionAccuracy,
    thumbnailId: record.imageIds[0] ?? null,
    hasModel: record.modelFileId !== null,
  };
}
