import { IMPORT_TOO_LARGE } from '@lagan/domain/imports';
import { limits } from '@lagan/domain/limits';
import { requiredTextSchema } from '@lagan/domain/text';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { filePart, parseFields, readForm } from '../http/readForm';
import { Refusal } from '../http/Refusal';

/** Holds each import's file until it has run. The media sweep looks only in its own folders. */
export const UPLOADS_FOLDER = 'imports';

const fieldsSchema = z.object({
  fileName: requiredTextSchema(limits.recordTitleLength, 'Name the file.'),
});

export const importFormSchema = fieldsSchema.extend(filePart);

export interface RegisterUpload {
  fileName: string;
  content: AsyncIterable<Buffer>;
}

export function uploadPath(importId: string): string {
  return `${UPLOADS_FOLDER}/${importId}`;
}

export function refuseIfTooLarge(sizeBytes: number) {
  if (sizeBytes > limits.importBytes) {
    throw new Refusal('too_large', IMPORT_TOO_LARGE);
  }
}

async function* withinLimit(content: AsyncIterable<Buffer>) {
  let sizeBytes = 0;
  for await (const chunk of content) {
    sizeBytes += chunk.length;
    refuseIfTooLarge(sizeBytes);
    yield chunk;
  }
}

export async function readRegisterUpload(request: FastifyRequest): Promise<RegisterUpload> {
  const { fields, content, announcedBytes } = await readForm(request, limits.importBytes);
  refuseIfTooLarge(announcedBytes);
  return { ...parseFields(fieldsSchema, fields), content: withinLimit(content) };
}
