import type { MultipartFields, MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from './Refusal';

// Far more than a form's fields and boundaries take.
const roomForFieldsBytes = 16 * 1024;

export const filePart = { file: z.file().describe('Send it after the other fields.') };

interface Form {
  fields: MultipartFields;
  content: AsyncIterable<Buffer>;
  /** The least that the file can measure, going by the request's Content-Length. */
  announcedBytes: number;
}

function incompleteUpload(): Refusal {
  return new Refusal('invalid', 'The upload did not arrive as a whole form. Send it again.');
}

export function parseFields<Fields>(schema: z.ZodType<Fields>, parts: MultipartFields): Fields {
  const values = Object.values(parts)
    .flat()
    .filter(part => part?.type === 'field')
    .map(field => [field.fieldname, field.value]);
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
export async function readForm(request: FastifyRequest, largestFileBytes: number): Promise<Form> {
  // The parser cuts a file short at its limit, so it lets through the byte that gives one away.
  const limits = { fieldSize: roomForFieldsBytes, parts: 10, fileSize: largestFileBytes + 1 };
  const part = await request.file({ limits }).catch(() => {
    throw incompleteUpload();
  });
  if (part?.fieldname !== 'file') {
    throw new Refusal('invalid', 'Send the file in a part named "file".');
  }
  return {
    fields: part.fields,
    content: contentOf(part),
    announcedBytes: Number(request.headers['content-length'] ?? 0) - roomForFieldsBytes,
  };
}
