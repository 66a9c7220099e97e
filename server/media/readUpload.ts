import type { MultipartFields, MultipartFile } from '@fastify/multipart';
import { recordIdSchema } from '@lagan/domain/archive/commonFields';
import { uuidSchema } from '@lagan/domain/cases/items';
import { limits } from '@lagan/domain/limits';
import { imageLabelSchema, mediaIdSchema } from '@lagan/domain/media';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../http/Refusal';
import { incompleteUpload } from './refusals';

// Far more than a form's fields and boundaries take.
const roomForFieldsBytes = 16 * 1024;

const formLimits = {
  fieldSize: roomForFieldsBytes,
  parts: 10,
  // The parser cuts a file short at its limit, so it lets through the byte that gives one away.
  fileSize: Math.max(...Object.values(limits.uploadBytes)) + 1,
};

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

const filePart = { file: z.file().describe('Send it after the other fields.') };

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

function readFields(parts: MultipartFields) {
  const values = Object.values(parts)
    .flat()
    .filter(part => part?.type === 'field')
    .map(field => [field.fieldname, field.value]);
  const schema = parts.caseId || parts.evidenceId ? forEvidenceSchema : forRecordSchema;
  const fields = schema.safeParse(Object.fromEntries(values));
  if (!fields.success) {
    const [{ path, message }] = fields.error.issues;
    const name = path.join('.');
    throw new Refusal('invalid', `Send a valid ${name} before the file.`, { [name]: message });
  }
  return fields.data;
}

async function* contentOf({ file }: MultipartFile): AsyncIterable<Buffer> {
  try {
    yield* file;
  } catch {
    throw incompleteUpload();
  }
}

/** Reads a multipart request as far as the start of its file. */
export async function readUpload(request: FastifyRequest): Promise<RecordUpload | EvidenceUpload> {
  const part = await request.file({ limits: formLimits }).catch(() => {
    throw incompleteUpload();
  });
  if (part?.fieldname !== 'file') {
    throw new Refusal('invalid', 'Send the file in a part named "file".');
  }
  return {
    ...readFields(part.fields),
    content: contentOf(part),
    announcedBytes: Number(request.headers['content-length'] ?? 0) - roomForFieldsBytes,
  };
}
