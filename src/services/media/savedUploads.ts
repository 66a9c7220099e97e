import { errorBodySchema, type ErrorBody } from '@lagan/domain/errors';
import { z } from 'zod';
import type { Storage } from '../../device/storage';
import { parseJson } from '../json';
import { stagedFileSchema } from './stagedFiles';

const KEY_PREFIX = 'uploads/';
const keyOf = (id: string) => KEY_PREFIX + id;

const savedUploadSchema = z.object({
  file: stagedFileSchema,
  fields: z.record(z.string(), z.string()),
  turn: z.int(),
  refusal: errorBodySchema.optional(),
});

type SavedUpload = z.infer<typeof savedUploadSchema>;
export type NewUpload = Pick<SavedUpload, 'file' | 'fields'>;

/** The queue as it outlives the app, with one key for each upload. */
export function createSavedUploads(storage: Storage) {
  let nextTurn = 0;

  async function read(keys: string[]): Promise<SavedUpload[]> {
    const texts = Object.values(await storage.getMany(keys));
    return texts.flatMap(text => parseJson(savedUploadSchema, text) ?? []);
  }

  function write(uploads: SavedUpload[]): Promise<void> {
    const entries = uploads.map(upload => [keyOf(upload.file.id), JSON.stringify(upload)]);
    return storage.setMany(Object.fromEntries(entries));
  }

  return {
    /** Call it before `append`, which numbers on from the last upload found here. */
    async load(): Promise<SavedUpload[]> {
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
      const uploads = (await read(keys)).sort((a, b) => a.turn - b.turn);
      nextTurn = (uploads.at(-1)?.turn ?? 0) + 1;
      return uploads;
    },
    append(uploads: NewUpload[]): Promise<void> {
      const firstTurn = nextTurn;
      nextTurn += uploads.length;
      return write(uploads.map((upload, index) => ({ ...upload, turn: firstTurn + index })));
    },
    async setRefusal(id: string, refusal: ErrorBody | undefined): Promise<void> {
      const uploads = await read([keyOf(id)]);
      await write(uploads.map(upload => ({ ...upload, refusal })));
    },
    remove: (id: string) => storage.removeMany([keyOf(id)]),
  };
}
