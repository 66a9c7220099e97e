import type { Backend } from '../Backend';
import { secondsAfter } from '../secondsAfter';
import { deleteStoredFiles, INCOMING_FOLDER, listStorageKeys } from './storedFiles';

const daySeconds = 24 * 60 * 60;

// Until then, another server on the same volume may still be at work on the file.
const abandonedAfterSeconds = daySeconds;

// Restoring an older database makes strays of all newer files. The wait starts when a stray is
// noticed, however old its file, so that the operator has time to put things right.
const keepStraysSeconds = 30 * daySeconds;

async function deleteFiles({ files, media }: Backend, storageKey: string) {
  await deleteStoredFiles(files, storageKey);
  await media.noteFilesDeleted(storageKey);
}

async function deleteRemovedFiles(backend: Backend) {
  for (const storageKey of await backend.media.listRemovedKeys()) {
    await deleteFiles(backend, storageKey);
  }
}

async function deleteAbandonedUploads({ files, clock }: Backend) {
  for (const path of await files.list(INCOMING_FOLDER)) {
    const file = await files.describe(path);
    if (file && secondsAfter(file.writtenAt, abandonedAfterSeconds) < clock.now()) {
      await files.remove(path);
    }
  }
}

async function deleteStrays(backend: Backend) {
  const now = backend.clock.now();
  const strays = await backend.media.noteStrays(await listStorageKeys(backend.files), now);
  for (const { storageKey, noticedAt } of strays) {
    if (secondsAfter(noticedAt, keepStraysSeconds) < now) {
      await deleteFiles(backend, storageKey);
    }
  }
}

/** Deletes what a killed server left behind. Several servers may do so at once. */
export async function sweepMedia(backend: Backend): Promise<void> {
  await deleteRemovedFiles(backend);
  await backend.media.forgetDeletedOwners();
  await deleteAbandonedUploads(backend);
  await deleteStrays(backend);
}

// The user's change is saved, so it must not be reported as failed. The sweep logs its failures.
function leaveToNextSweep() {}

export function tidyAfterRemoval(backend: Backend): Promise<void> {
  return deleteRemovedFiles(backend).catch(leaveToNextSweep);
}
