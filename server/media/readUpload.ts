import { recordIdSchema } from '@lagan/domain/archive/commonFields';
import { uuidSchema } from '@lagan/domain/cases/items';
import { limits } from '@lagan/domain/limits';
import { imageLabelSchema, mediaIdSchema } from '@lagan/domain/media';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { filePart, parseFields, readForm } from '../http/readForm';

const largestFileBytes = Math.max(...Object.values(limits.uploadBytes));

const forRecordSchema = imageLabelSchema.extend({
  id: mediaIdSchema.optional(),
  recordId: recordIdSchema,
  position: z.coerce.number().int().min(0).max(limits.rowsInList).optional(),
});

const forEvidenceSchema = z.object({
  id: mediaIdSchema,
  caseId: uuidSchema,
  evidenceId: uuidSchema,
  recordId: z.never('A file belongs to a record or to evidence, not both.').optional(),
});

export const uploadFormSchema = z.union([
  forRecordSchema.extend(filePart).describe("A record's image or model, from a curator"),
  forEvidenceSchema.omit({ recordId: true }).extend(filePart).describe('An evidence file'),
]);

export interface Upload {
  content: AsyncIterable<Buffer>;
  /** The least that the file can measure, going by the request's Content-Length. */
  announcedBytes: number;
}

export type RecordUpload = Upload & z.infer<typeof forRecordSchema>;
export type EvidenceUpload = Upload & z.infer<typeof forEvidenceSchema>;

export async function readUpload(request: FastifyRequest): Promise<RecordUpload | EvidenceUpload> {
  const { fields, ...upload } = await readForm(request, largestFileBytes);
  return fields.caseId || fields.evidenceId
    ? { ...parseFields(forEvidenceSchema, fields), ...upload }
    : { ...parseFields(forRecordSchema, fields), ...upload };
}
