import { randomUUID } from 'node:crypto';
import type { User } from '@lagan/domain/accounts';
import { limits } from '@lagan/domain/limits';
import type { Backend } from '../Backend';
import { requireCurator } from '../http/access';
import { Refusal } from '../http/Refusal';
import type { StoredMedia } from './MediaStore';
import type { RecordUpload } from './readUpload';
import { repeatAnswer } from './repeatAnswer';
import { deleteStoredFiles } from './storedFiles';
import { storeUpload } from './storeUpload';
import { tidyAfterRemoval } from './sweep';

export async function addRecordUpload(
  backend: Backend,
  upload: RecordUpload,
  curator: User,
): Promise<StoredMedia> {
  requireCurator(curator);
  const { records, media, files } = backend;
  const { id = randomUUID(), recordId, caption, credit, position } = upload;
  const place = { uploadedBy: curator.id, recordId, ownerId: null, caseId: null, evidenceId: null };
  if ((await records.find(recordId)) === null) {
    throw new Refusal('not_found', 'The record for this file is not in the Archive.');
  }
  const earlier = await media.find(id);
  if (earlier !== null) {
    return repeatAnswer(earlier, place);
  }

  const storageKey = randomUUID();
  const facts = await storeUpload(files, storageKey, upload, ['image', 'model']);
  const added = { ...facts, ...place, id, caption, credit, storageKey };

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
  return repeatAnswer(await media.find(id), place);
}
