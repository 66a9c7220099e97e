import { recordIdSchema } from '@lagan/domain/archive/commonFields';
import { limits } from '@lagan/domain/limits';
import { textSchema } from '@lagan/domain/text';
import { z } from 'zod';
import { Refusal } from '../http/Refusal';
import type { ListPlace } from './RecordStore';

const listPlaceSchema = z.object({
  title: textSchema(limits.recordTitleLength),
  id: recordIdSchema,
});

export function writeCursor({ title, id }: ListPlace): string {
  return Buffer.from(JSON.stringify({ title, id })).toString('base64url');
}

export function readCursor(cursor: string): ListPlace {
  try {
    return listPlaceSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid', 'That cursor is not valid. Load the list again from its start.');
  }
}
