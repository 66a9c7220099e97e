import type { User } from '@lagan/domain/accounts';
import type { MediaSize } from '@lagan/domain/media';
import type { Backend } from '../Backend';
import { Refusal } from '../http/Refusal';
import type { StoredMedia } from './MediaStore';
import { storedPath } from './storedFiles';

async function maySee({ records }: Backend, media: StoredMedia, reader: User): Promise<boolean> {
  if (media.recordId === null) {
    return media.ownerId === reader.id;
  }
  return reader.isCurator || (await records.find(media.recordId))?.status === 'published';
}

export async function openMedia(backend: Backend, id: string, size: MediaSize, reader: User) {
  const media = await backend.media.find(id);
  if (media === null || !(await maySee(backend, media, reader))) {
    throw new Refusal('not_found', 'This file is not in the Archive.');
  }
  if (size !== 'full' && media.kind !== 'image') {
    throw new Refusal('invalid', 'Only images come in smaller sizes.');
  }

  const path = storedPath(media.storageKey, size);
  const file = await backend.files.describe(path);
  if (file === null) {
    throw new Error(`${path} is missing from MEDIA_DIR.`);
  }
  return {
    mime: size === 'full' ? media.mime : 'image/jpeg',
    sizeBytes: file.sizeBytes,
    content: backend.files.read(path),
  };
}
