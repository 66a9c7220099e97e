import { randomUUID } from 'node:crypto';
import type { User } from '@lagan/domain/accounts';
import { limits } from '@lagan/domain/limits';
import type { Backend } from '../Backend';
import { Refusal } from '../http/Refusal';
import type { StoredMedia } from './MediaStore';
import type { Upload } from './readUpload';
import { deleteStoredFiles } from './storedFiles';
import { storeUpload } from './storeUpload';
import { tidyAfterRemoval } from './sweep';

/** An upload whose reply was lost is sent again, and gets the answer that it missed. */
function repeatAnswer(earlier: StoredMedia | null, upload: Upload, curator: User): StoredMedia {
  if (earlier === null) {
    throw new Refusal('conflict', 'That file was uploaded before, and has since been removed.');
  }
  if (earlier.uploadedBy !== curator.id || earlier.recordId !== upload.recordId) {
    throw new Refusal('conflict', 'That id belongs to another file.');
  }
  return earlier;
}

export async function addUpload(
  backend: Backend,
  upload: Upload,
  curator: User,
): Promise<StoredMedia> {
  const { records, media, files } = backend;
  const { id, recordId, caption, position } = upload;
  if ((await records.find(recordId)) === null) {
    throw new Refusal('not_found', 'The record for this file is not in the Archive.');
  }
  const earlier = await media.find(id);
  if (earlier !== null) {
    return repeatAnswer(earlier, upload, curator);
  }

  const storageKey = randomUUID();
  const facts = await storeUpload(files, storageKey, upload);
  const added = { ...facts, id, recordId, caption, storageKey, uploadedBy: curator.id };

  // If this throws, the row may have been committed even so. The files are left to the sweep.
  const outcome = await media.add(added, position);
  if (outcome === 'added') {
    await tidyAfterRemoval(backend);
    return added;
  }

  await deleteStoredFiles(files, storageKey);
  if (outcome === 'gallery-full') {
    throw new Refusal('invalid', `A record holds at most ${limits.imagesPerRecord} images.`);
  }
  return repeatAnswer(await media.find(id), upload, curator);
}
