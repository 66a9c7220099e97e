import { limits } from '@lagan/domain/limits';
import { mediaFileSchema, type MediaKind } from '@lagan/domain/media';
import { readMediaFormat, SIGNATURE_BYTES, tooLargeMessage } from '@lagan/domain/mediaFormats';
import { v4 as randomUuid } from 'uuid';
import { z } from 'zod';
import type { FileStore } from '../../device/Files';
import type { PickedFile } from '../../device/Pickers';
import { ApiError } from '../api/ApiError';
import { formatWith, mediaIdIn } from './fileNames';

const FOLDER = 'uploads';

export const stagedFileSchema = mediaFileSchema
  .pick({ id: true, kind: true, mime: true, sizeBytes: true })
  .extend({ name: z.string() });

/** A picked file that is fit to upload, and is safe from the system's clean-ups. */
export type StagedFile = z.infer<typeof stagedFileSchema>;

export function stagedPathOf({ id, mime }: StagedFile): string {
  return `${FOLDER}/${id}.${formatWith(mime).extension}`;
}

export function createStagedFiles(files: FileStore) {
  async function judge(path: string, wanted: MediaKind[]) {
    const format = readMediaFormat(await files.readStart(path, SIGNATURE_BYTES), wanted);
    if (!format.ok) {
      throw new ApiError('refused', { code: 'invalid', message: format.problem });
    }
    const { kind, mime } = format.value;
    const sizeBytes = await files.sizeOf(path);
    if (sizeBytes > limits.uploadBytes[kind]) {
      throw new ApiError('refused', { code: 'too_large', message: tooLargeMessage(kind) });
    }
    return { kind, mime, sizeBytes };
  }

  async function removeWhere(isRemoved: (id: string) => boolean) {
    for (const { name } of await files.list(FOLDER)) {
      if (isRemoved(mediaIdIn(name))) {
        await files.remove(`${FOLDER}/${name}`);
      }
    }
  }

  return {
    async stage({ uri, name }: PickedFile, wanted: MediaKind[]): Promise<StagedFile> {
      const id = randomUuid();
      const unjudged = `${FOLDER}/${id}.unjudged`;
      try {
        await files.adopt(uri, unjudged);
        const file = { id, name, ...(await judge(unjudged, wanted)) };
        await files.move(unjudged, stagedPathOf(file));
        return file;
      } catch (error) {
        await files.remove(unjudged);
        throw error;
      }
    },
    remove: (id: string) => removeWhere(each => each === id),
    keepOnly: (ids: string[]) => removeWhere(each => !ids.includes(each)),
  };
}
